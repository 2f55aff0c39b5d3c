import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonButton } from '../reason-button';

interface ReleaseAssignmentButtonProps {
  label: string;
  description: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** A partner releases an assignment, with a reason that the resident reads. */
export function ReleaseAssignmentButton({
  label,
  description,
  onSubmit,
}: ReleaseAssignmentButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ReasonButton
      label={label}
      title={label}
      description={description}
      reasonLabel={t('clothes.job.release.reason')}
      submitLabel={t('clothes.job.release.submit')}
      onSubmit={onSubmit}
    />
  );
}
