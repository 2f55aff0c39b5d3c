import { countLineItems, getItemStem, listSurcharges } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import type { OrderLine } from '@holgabun/contracts/orders/orders';
import { CameraIcon, CheckIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { SelectField, TextField } from '../../../components/form-fields';
import { useFormatters } from '../../../hooks/use-formatters';
import { formatLineSize } from '../../orders/order-text';
import { CrewButton } from '../crew-button';
import { encodePhoto } from '../outbox/photo-encoding';
import { LINE_OUTCOMES, type LineResultsForm } from './line-results-form';

const QTY_OPTIONS = Array.from({ length: MAX_LINE_QTY }, (_, index) => ({
  value: String(index + 1),
  label: String(index + 1),
}));

interface LineFieldsProps {
  form: LineResultsForm;
  index: number;
  line: OrderLine;
  feeRows: FeeRow[];
}

/** The sizes of the same item come first. A surcharge cannot replace a line. */
function listCorrectionRows(feeRows: FeeRow[], line: OrderLine): FeeRow[] {
  const surcharges = listSurcharges(feeRows);
  const isSameItem = (row: FeeRow): boolean =>
    getItemStem(row.itemName) === getItemStem(line.itemName);
  return feeRows
    .filter((row) => !surcharges.includes(row))
    .sort((first, second) => Number(isSameItem(second)) - Number(isSameItem(first)));
}

function CorrectionFields({ form, index, line, feeRows }: LineFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const feeItemId = useWatch({ control: form.control, name: `lines.${index}.correctFeeItemId` });
  const rowOptions = listCorrectionRows(feeRows, line).map((row) => ({
    value: row.id,
    label: `${row.itemName} ${row.sizeLabel} · ${formatMoney(row.feeKrw)}`,
  }));
  return (
    <>
      <SelectField
        control={form.control}
        name={`lines.${index}.correctFeeItemId`}
        label={t('crew.correctSize')}
        hint={t('crew.correctSizeHint')}
        options={[{ value: '', label: t('crew.unknownSize') }, ...rowOptions]}
      />
      {feeItemId && (
        <SelectField
          control={form.control}
          name={`lines.${index}.correctQty`}
          label={t('common.quantity')}
          options={QTY_OPTIONS}
        />
      )}
    </>
  );
}

function PhotoInput({ form, index }: Pick<LineFieldsProps, 'form' | 'index'>): ReactNode {
  const { t } = useTranslation();
  const name = `lines.${index}.photo` as const;
  const photo = useWatch({ control: form.control, name });

  async function storePhoto(file: File | undefined): Promise<void> {
    try {
      form.setValue(name, file ? await encodePhoto(file) : '', { shouldDirty: true });
    } catch {
      toast.error(t('crew.unreadablePhoto'));
    }
  }

  if (photo) {
    return (
      <div className="flex flex-wrap items-center gap-2 font-semibold">
        <CheckIcon className="size-5 text-success" />
        <span className="mr-auto text-success">{t('crew.photoAttached')}</span>
        <CrewButton onClick={() => storePhoto(undefined)}>{t('crew.removePhoto')}</CrewButton>
      </div>
    );
  }
  return (
    <label className="relative flex min-h-14 cursor-pointer items-center justify-center gap-2 rounded-xl border border-border-strong font-semibold outline-2 outline-primary has-[:focus-visible]:outline">
      <CameraIcon className="size-5" />
      {t('crew.takePhoto')}
      <input
        type="file"
        accept="image/*"
        capture="environment"
        className="sr-only"
        onChange={(event) => storePhoto(event.target.files?.[0])}
      />
    </label>
  );
}

export function LineResultFields(props: LineFieldsProps): ReactNode {
  const { form, index, line } = props;
  const { t } = useTranslation();
  const outcome = useWatch({ control: form.control, name: `lines.${index}.outcome` });
  const label = `${line.itemName} ${formatLineSize(line)} ×${countLineItems(line)}`;
  const outcomeOptions = LINE_OUTCOMES.map((value) => ({
    value,
    label: value === 'collected' ? t('crew.collect') : t(`orders.failureReasons.${value}`),
  }));
  return (
    <div className="grid grid-cols-1 gap-3 py-4 first:pt-0 last:pb-0">
      <SelectField
        control={form.control}
        name={`lines.${index}.outcome`}
        label={label}
        options={outcomeOptions}
      />
      {outcome === 'wrong_size' && <CorrectionFields {...props} />}
      {outcome !== 'collected' && (
        <>
          <PhotoInput form={form} index={index} />
          <TextField
            control={form.control}
            name={`lines.${index}.note`}
            label={t('orders.failureNote')}
          />
        </>
      )}
    </div>
  );
}
