import {
  countLineItems,
  formatMeasurement,
  type LineAmount,
} from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { formatMoney } from '../../localization/formatters';
import { getLanguage, i18n } from '../../localization/i18n';

export function formatFee(feeKrw: number): string {
  return feeKrw === 0 ? i18n.t('orders.form.free') : formatMoney(feeKrw);
}

export function formatMeasuredItems(line: LineAmount | undefined): string | undefined {
  if (!line?.measurement) {
    return undefined;
  }
  const sizes = formatMeasurement(line.measurement, getLanguage());
  return i18n.t('fees.measuredItems', { count: countLineItems(line), sizes });
}

/** `officialSize` is the district's wording where `size` is its translation. */
export function getSizeTexts({
  sizeLabel,
  englishSizeLabel,
}: Pick<FeeItem, 'sizeLabel' | 'englishSizeLabel'>): { size: string; officialSize?: string } {
  return getLanguage() === 'en' && englishSizeLabel
    ? { size: englishSizeLabel, officialSize: sizeLabel }
    : { size: sizeLabel || i18n.t('orders.form.noSize') };
}
