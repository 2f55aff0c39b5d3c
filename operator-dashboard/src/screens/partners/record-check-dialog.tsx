import {
  getCheckFields,
  type OperatorPartnerDetail,
  recordChecksRequestSchema,
} from '@holgabun/contracts/partners/operator-partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { recordPartnerChecks } from '../../api/partners';
import { getServerDate } from '../../api/server-time';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { SelectField, TextField } from '../../components/form-fields';
import { useInitialValue } from '../../hooks/use-initial-value';
import { useZodForm } from '../../hooks/use-zod-form';

const recordCheckSchema = recordChecksRequestSchema
  .pick({ recordCheckDate: true })
  .extend({ record: z.stringbool() });

export function RecordCheckDialog({
  partner,
  onClose,
}: {
  partner: OperatorPartnerDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const expectedFields = useInitialValue(getCheckFields(partner));
  const form = useZodForm(recordCheckSchema, { record: '', recordCheckDate: getServerDate() });
  const resultOptions = [
    { value: '', label: t('common.select') },
    { value: 'true', label: t('partners.recordClear') },
    { value: 'false', label: t('partners.recordNotClear') },
  ];
  return (
    <FormDialog
      texts={t('partners.recordResult', { returnObjects: true })}
      form={form}
      onSubmit={(request) => recordPartnerChecks(partner.id, { ...request, expectedFields })}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="record"
        label={t('partners.result')}
        options={resultOptions}
      />
      <TextField
        control={form.control}
        name="recordCheckDate"
        type="date"
        label={t('partners.recordCheckDate')}
      />
    </FormDialog>
  );
}
