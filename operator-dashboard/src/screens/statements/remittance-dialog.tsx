import {
  createRemittanceRequestSchema,
  type Statement,
} from '@holgabun/contracts/billing/statements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerDate } from '../../api/server-time';
import { createRemittance } from '../../api/statements';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';

interface RemittanceDialogProps {
  statement: Statement;
  onClose: () => void;
}

export function RemittanceDialog({ statement, onClose }: RemittanceDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { districtCode, month, owedKrw, remittedKrw } = statement;
  const form = useZodForm(createRemittanceRequestSchema, {
    districtCode,
    month,
    amountKrw: formatNumber(Math.abs(owedKrw - remittedKrw)),
    previousRemittedKrw: remittedKrw,
    date: getServerDate(),
    note: '',
  });
  return (
    <FormDialog
      texts={t(owedKrw > 0 ? 'statements.remit' : 'statements.settleCredit', {
        returnObjects: true,
      })}
      form={form}
      onSubmit={createRemittance}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="amountKrw"
        label={t('statements.amount')}
        inputMode="numeric"
      />
      <TextField control={form.control} name="date" label={t('statements.date')} type="date" />
      <TextField control={form.control} name="note" label={t('common.optionalNote')} />
    </FormDialog>
  );
}
