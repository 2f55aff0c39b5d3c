import { type Settlement, transferRequestSchema } from '@holgabun/contracts/billing/settlements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { transferSettlement } from '../../api/settlements';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { useZodForm } from '../../hooks/use-zod-form';

export function TransferDialog({
  settlement,
  onClose,
}: {
  settlement: Settlement;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, businessName, amountKrw } = settlement;
  const form = useZodForm(transferRequestSchema, { note: '' });
  return (
    <FormDialog
      texts={t('settlements.record', { returnObjects: true, businessName, amountKrw })}
      form={form}
      onSubmit={(request, idempotencyKey) => transferSettlement(id, request, idempotencyKey)}
      onClose={onClose}
    >
      <TextField control={form.control} name="note" label={t('common.optionalNote')} />
    </FormDialog>
  );
}
