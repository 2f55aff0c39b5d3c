import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonButton } from '../../../components/reason-button';
import { useCancelAssignment } from '../../../hooks/use-carry-out-assignment';
import { formatMoney } from '../../../localization/formatters';

export function CancelAssignmentButton({
  assignmentId,
  refundKrw,
}: {
  assignmentId: string;
  refundKrw: number;
}): ReactNode {
  const { t } = useTranslation();
  const cancelMutation = useCancelAssignment(assignmentId);
  return (
    <ReasonButton
      label={t('carryOut.job.cancel')}
      title={t('carryOut.cancel.title')}
      description={t('carryOut.job.cancelDescription', { amount: formatMoney(refundKrw) })}
      reasonLabel={t('carryOut.job.cancelReason')}
      submitLabel={t('carryOut.cancel.booking')}
      onSubmit={cancelMutation.mutateAsync}
    />
  );
}
