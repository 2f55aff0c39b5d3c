import type { RecordType } from '@holgabun/contracts/common/records';
import type { ChatThread } from '@holgabun/contracts/messaging/chat';
import { i18n } from './i18n';

export function formatSaleTitle({ category, qty = 1 }: { category: string; qty?: number }): string {
  const name = i18n.t(`sales.categories.${category}`, '');
  return qty > 1 ? `${name} × ${qty}` : name;
}

export function formatSaleAge(ageYears: number | null): string {
  if (ageYears === null) {
    return i18n.t('sales.item.unknownAge');
  }
  return ageYears === 0
    ? i18n.t('sales.item.underOneYear')
    : i18n.t('sales.item.years', { count: ageYears });
}

export function formatSaleGrade(condition: string | null): string {
  return condition
    ? i18n.t('sales.item.grade', { condition })
    : i18n.t('sales.item.unknownCondition');
}

/** Returns undefined for a record type whose title is display text instead of an item code. */
export function translateItemCode(recordType: RecordType, code: string): string | undefined {
  switch (recordType) {
    case 'sale_listing':
    case 'sale_job':
      return formatSaleTitle({ category: code });
    case 'clothes_pickup':
    case 'clothes_job':
      return i18n.t('clothes.job.title');
    case 'donation':
      return i18n.t(`donations.kinds.${code}`, '');
    default:
      return undefined;
  }
}

export function formatThreadTitle({ recordType, title }: ChatThread): string {
  return title ? (translateItemCode(recordType, title) ?? title) : i18n.t('chat.deletedRecord');
}
