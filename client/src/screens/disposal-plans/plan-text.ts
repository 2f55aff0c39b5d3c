import { formatMeasurement, type LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import { formatListedItem } from '@holgabun/contracts/disposal-plans/item-list';
import { getLanguage, i18n } from '../../localization/i18n';
import { getTranslatedSize } from '../orders/order-text';

interface NamedItem {
  name: string;
  englishName: string | null;
}

interface SizedLine extends LineAmount {
  itemName: string;
  sizeLabel: string;
}

export function getLocalName({ name, englishName }: NamedItem): string {
  return getLanguage() === 'en' && englishName ? englishName : name;
}

export function formatPlanItem(item: NamedItem & { qty: number }): string {
  return formatListedItem({ name: getLocalName(item), qty: item.qty });
}

export function formatLineSize(line: SizedLine): string {
  if (line.measurement) {
    return formatMeasurement(line.measurement, getLanguage());
  }
  return getTranslatedSize(line) ?? (line.sizeLabel || i18n.t('orders.form.noSize'));
}

export function countPieces(items: readonly { qty: number }[]): number {
  return items.reduce((count, item) => count + item.qty, 0);
}
