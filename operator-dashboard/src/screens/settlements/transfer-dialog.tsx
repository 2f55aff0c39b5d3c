import {
  createSettlementRequestSchema,
  type SettlementBalance,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createSettlement } from '../../api/settlements';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { useZodForm } from '../../hooks/use-zod-form';

export function TransferDialog({
  balance,
  onClose,
}: {
  balance: SettlementBalance;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { partnerId, businessName, amountKrw } = balance;
  const form = useZodForm(createSettlementRequestSchema, { partnerId, amountKrw, note: '' });
  return (
    <FormDialog
      texts={t('settlements.record', { returnObjects: true, businessName })}
      form={form}
      onSubmit={createSettlement}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="amountKrw"
        label={t('settlements.amount')}
        hint={t('settlements.amountHint')}
        inputMode="numeric"
      />
      <TextField control={form.control} name="note" label={t('settlements.note')} />
    </FormDialog>
  );
}
