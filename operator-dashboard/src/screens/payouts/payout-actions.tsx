import {
  isPayoutUnsettled,
  type OperatorPayout,
  PAYOUT_STATUS_TRANSITIONS,
  resolvePayoutRequestSchema,
} from '@holgabun/contracts/billing/payouts';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resolvePayout } from '../../api/payouts';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { TextAreaField, TextField } from '../../components/form-fields';
import { useZodForm } from '../../hooks/use-zod-form';

function StillDueDialog({
  payoutId,
  onClose,
}: {
  payoutId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(resolvePayoutRequestSchema, {
    outcome: 'still_due',
    dueDate: '',
    reason: '',
  });
  return (
    <FormDialog
      texts={t('payouts.stillDue', { returnObjects: true })}
      form={form}
      onSubmit={(request) => resolvePayout(payoutId, request)}
      onClose={onClose}
    >
      <TextField control={form.control} name="dueDate" type="date" label={t('payouts.dueAt')} />
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}

export function PayoutActions({ payout }: { payout: OperatorPayout }): ReactNode {
  const { t } = useTranslation();
  const isUnsettled = isPayoutUnsettled(payout);
  return (
    <>
      {isUnsettled && (
        <ReasonButton
          variant="destructive"
          texts={t('payouts.writtenOff', { returnObjects: true })}
          onConfirm={({ reason }) => resolvePayout(payout.id, { outcome: 'written_off', reason })}
        />
      )}
      {(isUnsettled || canTransition(PAYOUT_STATUS_TRANSITIONS, payout.status, 'due')) && (
        <DialogButton label={t('payouts.stillDue.label')}>
          {(closeDialog) => <StillDueDialog payoutId={payout.id} onClose={closeDialog} />}
        </DialogButton>
      )}
      {isUnsettled && (
        <ReasonButton
          variant="primary"
          texts={t('payouts.paid', { returnObjects: true })}
          onConfirm={({ reason }) => resolvePayout(payout.id, { outcome: 'paid', reason })}
        />
      )}
    </>
  );
}
