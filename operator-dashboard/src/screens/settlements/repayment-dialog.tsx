import {
  repaymentRequestSchema,
  type SettlementBalance,
} from '@holgabun/contracts/billing/settlements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recordRepayment } from '../../api/settlements';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { useZodForm } from '../../hooks/use-zod-form';

export function RepaymentDialog({
  balance,
  onClose,
}: {
  balance: SettlementBalance;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { partnerId, businessName, amountKrw } = balance;
  const form = useZodForm(repaymentRequestSchema, {
    partnerId,
    amountKrw: -amountKrw,
    previousBalanceKrw: amountKrw,
    note: '',
  });
  return (
    <FormDialog
      texts={t('settlements.repay', { returnObjects: true, businessName, debtKrw: -amountKrw })}
      form={form}
      onSubmit={recordRepayment}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="amountKrw"
        label={t('settlements.repaidAmount')}
        inputMode="numeric"
      />
      <TextField control={form.control} name="note" label={t('settlements.note')} />
    </FormDialog>
  );
}
