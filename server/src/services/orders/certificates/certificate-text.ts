import { formatMeasurement } from '@holgabun/contracts/catalog/fee-lines';
import { toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import type { PricedItem } from '@holgabun/contracts/orders/orders';
import type { Language } from '../../../platform/http/request-language.ts';

export function formatPutOutDate(date: string, language: Language): string {
  return toSeoulInstant(date).toLocaleDateString(language, {
    timeZone: 'Asia/Seoul',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    weekday: 'short',
  });
}

export function formatItemSize({ sizeLabel, measurement }: PricedItem, language: Language): string {
  return measurement ? `${sizeLabel} (${formatMeasurement(measurement, language)})` : sizeLabel;
}
