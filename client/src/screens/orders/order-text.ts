import {
  COLLECTION_FAILURE_REASONS,
  type OrderLine,
  PUT_OUT_LOCATION_PRESETS,
} from '@holgabun/contracts/orders/orders';
import { getLanguage, i18n } from '../../localization/i18n';
import { translateSizeLabel } from './size-translation';

/** Districts name their categories freely. These are the usual names. */
const CATEGORY_PATTERNS = [
  ['furniture', /^가구류?$/],
  ['appliances', /^가전(제품)?류?$/],
  ['household', /^생활(용품)?류?$/],
  ['other', /^기타류?$/],
] as const;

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

/** Returns the dictionary's English name while the app is in English. */
export function getTranslatedName({ englishName }: NamedItem): string | undefined {
  return getLanguage() === 'en' && englishName ? englishName : undefined;
}

export function getTranslatedSize({ sizeLabel }: NamedItem): string | undefined {
  return getLanguage() === 'en' ? translateSizeLabel(sizeLabel) : undefined;
}

export function formatLocalItemLabel(item: NamedItem): string {
  const itemName = getTranslatedName(item) ?? item.itemName;
  const translatedSize = getTranslatedSize(item);
  return translatedSize
    ? `${itemName} · ${translatedSize}`
    : formatItemLabel({ ...item, itemName });
}

/** Lists what a partner prices. A partner reads Korean, so an English name is only added. */
export function formatLinesForPartner(lines: readonly OrderLine[]): string {
  return lines
    .map((line) => {
      const translatedName = getTranslatedName(line);
      const suffix = translatedName ? ` (${translatedName})` : '';
      return `${formatItemLabel(line)}${suffix} × ${line.qty}`;
    })
    .join(', ');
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
