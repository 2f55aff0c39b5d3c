import {
  countLineItems,
  formatMeasurement,
  type LineAmount,
} from '@holgabun/contracts/catalog/fee-lines';
import { translateSizeLabel } from '@holgabun/contracts/catalog/fee-sizes/english-size-label';
import {
  COLLECTION_FAILURE_REASONS,
  type LineChange,
  type OrderAmendment,
  type OrderLine,
  PUT_OUT_LOCATION_PRESETS,
} from '@holgabun/contracts/orders/orders';
import { formatDate, formatMoney } from '../../localization/formatters';
import { getLanguage, i18n } from '../../localization/i18n';

/** Districts name their categories freely. These are the usual names. */
const CATEGORY_PATTERNS = [
  ['furniture', /^가구류?$/],
  ['appliances', /^가전(제품)?류?$/],
  ['household', /^생활(용품)?류?$/],
  ['other', /^기타류?$/],
] as const;

const SIZE_IN_NAME_PATTERN = /\(([^()\d]*\d[^()]*)\)$/;

interface NamedItem {
  itemName: string;
  sizeLabel: string;
  englishName?: string | null;
}

export function formatCategory(category: string): string {
  const key = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(category))?.[0];
  return key && getLanguage() === 'en' ? i18n.t(`orders.categories.${key}`) : category;
}

export function formatPutOutLocation(location: string): string {
  switch (location) {
    case PUT_OUT_LOCATION_PRESETS.frontDoor:
      return i18n.t('orders.locations.frontDoor');
    case PUT_OUT_LOCATION_PRESETS.recyclingArea:
      return i18n.t('orders.locations.recyclingArea');
    default:
      return location;
  }
}

/** The district's own wording, which the crew reads. */
export function formatItemLabel({ itemName, sizeLabel }: NamedItem): string {
  return `${itemName} ${sizeLabel}`.trim();
}

/**
 * Returns the dictionary's English name while the app is in English. A size that is part of
 * `itemName`, as in 소파(너비80cm이하), decides the fee, so its translation is appended.
 */
export function getTranslatedName({ itemName, englishName }: NamedItem): string | undefined {
  if (getLanguage() !== 'en' || !englishName) {
    return undefined;
  }
  const sizeLabel = SIZE_IN_NAME_PATTERN.exec(itemName)?.[1];
  const size = sizeLabel && translateSizeLabel(sizeLabel);
  return size ? `${englishName} (${size})` : englishName;
}

export function getTranslatedSize({ sizeLabel }: NamedItem): string | undefined {
  return getLanguage() === 'en' ? (translateSizeLabel(sizeLabel) ?? undefined) : undefined;
}

export function formatLocalItemLabel(item: NamedItem): string {
  const itemName = getTranslatedName(item) ?? item.itemName;
  const translatedSize = getTranslatedSize(item);
  return translatedSize
    ? `${itemName} · ${translatedSize}`
    : formatItemLabel({ ...item, itemName });
}

/** Adds the measured sizes of a line whose fee is a rate. */
export function appendMeasurement(
  label: string,
  { measurement }: LineAmount,
  language = getLanguage(),
): string {
  return measurement ? `${label} (${formatMeasurement(measurement, language)})` : label;
}

/** Returns one text line for each item. A partner reads Korean, so an English name is only added. */
export function formatLinesForPartner(lines: readonly OrderLine[]): string {
  return lines
    .map((line) => {
      const size = appendMeasurement(line.sizeLabel, line, 'ko').trim();
      const details = [size, getTranslatedName(line)].filter(Boolean).join(' · ');
      const item = `${line.itemName} × ${countLineItems(line)}`;
      return details ? `${item} (${details})` : item;
    })
    .join('\n');
}

export function formatOrderTitle(items: readonly NamedItem[]): string {
  const [firstItem] = items;
  const itemName = firstItem ? (getTranslatedName(firstItem) ?? firstItem.itemName) : '';
  return items.length > 1
    ? i18n.t('orders.itemAndMore', { itemName, count: items.length - 1 })
    : itemName;
}

/** The reason of a failed collection is a code. Any other is what an operator typed. */
export function formatTimelineReason(reason: string): string {
  const code = COLLECTION_FAILURE_REASONS.find((failureReason) => failureReason === reason);
  return code ? i18n.t(`orders.failure.reasons.${code}`) : reason;
}

function describeLineChange(change: LineChange): string {
  const { qty, previousQty, measurement } = change;
  const label = appendMeasurement(formatLocalItemLabel(change), change);
  if (qty === 0) {
    return i18n.t('orders.changes.removed', { label });
  }
  if (previousQty === 0) {
    return i18n.t('orders.changes.added', { label, qty: countLineItems(change) });
  }
  return measurement
    ? i18n.t('orders.changes.resized', { label })
    : i18n.t('orders.changes.qty', { label, previousQty, qty });
}

/** Returns one text line for each changed item or field. */
export function describeChanges({
  lineChanges,
  putOutDate,
  putOutLocation,
}: OrderAmendment): string {
  const rows = [
    ...lineChanges.map(describeLineChange),
    putOutDate && `${i18n.t('orders.putOutDate')}: ${formatDate(putOutDate)}`,
    putOutLocation && `${i18n.t('orders.putOutLocation')}: ${formatPutOutLocation(putOutLocation)}`,
  ];
  return rows.filter(Boolean).join('\n');
}

export function describeAppliedAmendment(amendment: OrderAmendment): string {
  const { amountDueKrw, refundKrw } = amendment;
  const rows = [
    describeChanges(amendment),
    amountDueKrw > 0 && i18n.t('orders.changes.charged', { amount: formatMoney(amountDueKrw) }),
    refundKrw > 0 && i18n.t('orders.changes.refunded', { amount: formatMoney(refundKrw) }),
  ];
  return rows.filter(Boolean).join('\n');
}
