import {
  calculateValuationTotal,
  MAX_VALUATION_LINE_COUNT,
} from '@holgabun/contracts/donations/donation-rules';
import {
  issueReceiptRequestSchema,
  type OperatorDonation,
} from '@holgabun/contracts/donations/donations';
import { parseInteger } from '@holgabun/contracts/common/fields';
import { PlusIcon, Trash2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { issueReceipt } from '../../api/donations';
import { Button } from '../../components/button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { Notice } from '../../components/notice';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';

const EMPTY_LINE = { itemName: '', qty: '', unitPriceKrw: '' };

export function ReceiptDialog({
  donation,
  onClose,
}: {
  donation: OperatorDonation;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const form = useZodForm(issueReceiptRequestSchema, {
    donorName: donation.donorName ?? '',
    items: [EMPTY_LINE],
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const typedLines = useWatch({ control, name: 'items' });
  const totalKrw = calculateValuationTotal(
    typedLines.map((line) => ({
      qty: parseInteger(line.qty) || 0,
      unitPriceKrw: parseInteger(line.unitPriceKrw) || 0,
    })),
  );
  const totalErrorMessage = form.formState.errors.items?.root?.message;

  return (
    <FormDialog
      texts={t('donations.issueReceipt', { returnObjects: true })}
      width="medium"
      form={form}
      onSubmit={(request) => issueReceipt(donation.id, request)}
      onClose={onClose}
    >
      <TextField control={control} name="donorName" label={t('donations.legalName')} />
      {fields.map((field, index) => (
        <div key={field.id} className="grid grid-cols-[2fr_1fr_1.4fr_auto] gap-3">
          <TextField control={control} name={`items.${index}.itemName`} label={t('common.item')} />
          <TextField
            control={control}
            name={`items.${index}.qty`}
            label={t('common.quantity')}
            inputMode="numeric"
          />
          <TextField
            control={control}
            name={`items.${index}.unitPriceKrw`}
            label={t('donations.unitPrice')}
            inputMode="numeric"
          />
          <Button
            variant="ghost"
            icon={Trash2Icon}
            aria-label={t('common.removeRow', { number: index + 1 })}
            disabled={fields.length === 1}
            className="mt-[26px]"
            onClick={() => remove(index)}
          />
        </div>
      ))}
      <div className="flex items-center">
        {fields.length < MAX_VALUATION_LINE_COUNT && (
          <Button icon={PlusIcon} onClick={() => append(EMPTY_LINE)}>
            {t('donations.addLine')}
          </Button>
        )}
        <p className="ml-auto text-muted">
          {t('common.total')}{' '}
          <strong className="ml-2 text-xl text-foreground">{formatMoney(totalKrw)}</strong>
        </p>
      </div>
      {totalErrorMessage && <Notice tone="error">{totalErrorMessage}</Notice>}
    </FormDialog>
  );
}
