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
import { type ReactNode, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getReceiptPreview } from '../../api/donations';
import { Button } from '../../components/button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { Notice } from '../../components/notice';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';
import { type ReceiptDraft, ReceiptPreviewDialog } from './receipt-preview-dialog';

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
    // A voided receipt leaves its valuation for the correction.
    items: donation.items.length > 0 ? donation.items : [EMPTY_LINE],
  });
  const { control } = form;
  const [draft, setDraft] = useState<ReceiptDraft>();
  const isNameEdited = form.formState.dirtyFields.donorName;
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
    <>
      <FormDialog
        texts={t('donations.valuationForm', { returnObjects: true })}
        width="medium"
        form={form}
        onSubmit={async ({ donorName, items }) => {
          const preview = await getReceiptPreview(donation.id);
          // The donor can correct the name while this form is open.
          setDraft({
            ...preview,
            items,
            donorName: isNameEdited && donorName ? donorName : preview.donorName,
          });
        }}
        staysOpen
        onClose={onClose}
      >
        <TextField control={control} name="donorName" label={t('donations.legalName')} />
        {fields.map((field, index) => (
          <div key={field.id} className="grid grid-cols-[2fr_1fr_1.4fr_auto] gap-3">
            <TextField
              control={control}
              name={`items.${index}.itemName`}
              label={t('common.item')}
            />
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
      {draft && (
        <ReceiptPreviewDialog
          donationId={donation.id}
          draft={draft}
          onIssued={onClose}
          onClose={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
