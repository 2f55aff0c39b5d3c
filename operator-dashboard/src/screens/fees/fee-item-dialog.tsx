import {
  type FeeItemFields,
  feeItemFieldsSchema,
  type FeeRow,
} from '@holgabun/contracts/catalog/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFeeItem, deleteFeeItem, updateFeeItem } from '../../api/fees';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { useInitialValue } from '../../hooks/use-initial-value';
import { useZodForm } from '../../hooks/use-zod-form';

interface FeeItemDialogProps {
  districtCode: string;
  /** The row to edit. Without it the dialog adds one. */
  row?: FeeRow;
  onClose: () => void;
}

export function FeeItemDialog({ districtCode, row, onClose }: FeeItemDialogProps): ReactNode {
  const { t } = useTranslation();
  const expectedFields = useInitialValue(row);
  const form = useZodForm(
    feeItemFieldsSchema,
    row ?? { category: '', itemName: '', sizeLabel: '', feeKrw: '' },
  );

  function saveFeeItem(fields: FeeItemFields, idempotencyKey: string): Promise<FeeRow> {
    return row
      ? updateFeeItem(row.id, { ...fields, expectedFields })
      : createFeeItem({ ...fields, districtCode }, idempotencyKey);
  }

  return (
    <FormDialog
      texts={t(row ? 'fees.update' : 'fees.create', { returnObjects: true })}
      form={form}
      onSubmit={saveFeeItem}
      onClose={onClose}
      secondaryAction={
        row && (
          <ConfirmButton
            variant="destructive"
            texts={t('fees.delete', { returnObjects: true })}
            onConfirm={() => deleteFeeItem(row.id)}
          />
        )
      }
    >
      <TextField control={form.control} name="category" label={t('fees.fields.category')} />
      <TextField control={form.control} name="itemName" label={t('fees.fields.itemName')} />
      <TextField
        control={form.control}
        name="sizeLabel"
        label={t('fees.fields.sizeLabel')}
        hint={t('fees.sizeHint')}
      />
      <TextField
        control={form.control}
        name="feeKrw"
        label={t('fees.fields.feeKrw')}
        hint={t('fees.feeHint')}
        inputMode="numeric"
      />
    </FormDialog>
  );
}
