import {
  type SettlementBalance,
  writeOffRequestSchema,
} from '@holgabun/contracts/billing/settlements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { writeOffDebt } from '../../api/settlements';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextAreaField, TextField } from '../../components/form-fields';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';

export function WriteOffDialog({
  balance,
  onClose,
}: {
  balance: SettlementBalance;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { partnerId, businessName, amountKrw } = balance;
  const form = useZodForm(writeOffRequestSchema, {
    partnerId,
    amountKrw: formatNumber(-amountKrw),
    previousBalanceKrw: amountKrw,
    reason: '',
  });
  return (
    <FormDialog
      texts={t('settlements.writeOff', { returnObjects: true, businessName, debtKrw: -amountKrw })}
      variant="destructive"
      form={form}
      onSubmit={writeOffDebt}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="amountKrw"
        label={t('settlements.writeOffAmount')}
        inputMode="numeric"
      />
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}
