import {
  repaymentRequestSchema,
  type SettlementBalance,
} from '@holgabun/contracts/billing/settlements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recordRepayment } from '../../api/settlements';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';

export function RepaymentDialog({
  balance,
  onClose,
}: {
  balance: SettlementBalance;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { partnerId, businessName, amountKrw } = balance;
  const form = useZodForm(repaymentRequestSchema, {
    partnerId,
    amountKrw: formatNumber(-amountKrw),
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
      <TextField control={form.control} name="note" label={t('common.optionalNote')} />
    </FormDialog>
  );
}
