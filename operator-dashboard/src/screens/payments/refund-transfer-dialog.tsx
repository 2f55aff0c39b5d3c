import { type Refund, refundTransferSchema } from '@holgabun/contracts/billing/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recordRefundTransfer } from '../../api/payments';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextAreaField, TextField } from '../../components/form-fields';
import { useZodForm } from '../../hooks/use-zod-form';

export function RefundTransferDialog({
  refund: { id, amountKrw },
  onClose,
}: {
  refund: Refund;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(refundTransferSchema, { transferRef: '', reason: '' });
  return (
    <FormDialog
      texts={t('refunds.transfer', { returnObjects: true, amountKrw })}
      form={form}
      onSubmit={(request, idempotencyKey) => recordRefundTransfer(id, request, idempotencyKey)}
      onClose={onClose}
    >
      <TextField control={form.control} name="transferRef" label={t('refunds.transferRef')} />
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}
