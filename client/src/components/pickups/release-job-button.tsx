import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ReasonSheet } from '../ui';

interface ReleaseJobButtonProps {
  label: string;
  description: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** A partner gives a job back, with a reason that the resident reads. */
export function ReleaseJobButton({
  label,
  description,
  onSubmit,
}: ReleaseJobButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} variant="destructive" onPress={() => setIsOpen(true)} />
      <ReasonSheet
        isVisible={isOpen}
        title={label}
        description={description}
        label={t('clothes.job.release.reason')}
        submitLabel={t('clothes.job.release.submit')}
        isDestructive
        onSubmit={onSubmit}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
