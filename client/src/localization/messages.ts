import type { ActivityItem } from '@holgabun/contracts/aggregation/activity';
import type { MessageParams } from '@holgabun/contracts/common/errors';
import { calendarDateSchema, instantSchema } from '@holgabun/contracts/common/fields';
import type { RecordType } from '@holgabun/contracts/common/records';
import { formatDate, formatDateTime, formatMoney, formatNumber } from './formatters';
import { getLanguage, i18n } from './i18n';
import * as korean from './ko';

const RESIDENT_RECORD_TYPES: Partial<Record<RecordType, RecordType>> = {
  carry_out_job: 'carry_out',
  sale_job: 'sale_listing',
  clothes_job: 'clothes_pickup',
};

function formatParam(name: string, value: string | number): string | number {
  if (typeof value === 'number') {
    // i18next selects a plural form only from a numeric `count`.
    if (name === 'count') {
      return value;
    }
    return name.endsWith('Krw') ? formatMoney(value) : formatNumber(value);
  }
  if (/^date$|Date$/.test(name) && calendarDateSchema.safeParse(value).success) {
    return formatDate(value);
  }
  if (name.endsWith('At') && instantSchema.safeParse(value).success) {
    return formatDateTime(value);
  }
  return value;
}

/** Translates a key that is built from a server value, and that any one domain's file may hold. */
export function findDomainText(key: string, params: MessageParams = {}): string | undefined {
  const domainKeys = Object.keys(korean).map((domain) => `${domain}.${key}`);
  const replace = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, formatParam(name, value)]),
  );
  const count = typeof params.count === 'number' ? params.count : undefined;
  return i18n.exists(domainKeys)
    ? i18n.t(domainKeys, { defaultValue: '', replace, count })
    : undefined;
}

export function getErrorCodeText(code: string, params?: MessageParams): string {
  return findDomainText(`errors.${code}`, params) ?? i18n.t('common.errors.INTERNAL_ERROR');
}

export function getLocalTitle({ title, englishTitle }: ActivityItem): string {
  return getLanguage() === 'en' && englishTitle ? englishTitle : title;
}

/** A newer server can send a status that this release has no text for. */
export function getStatusLabel(recordType: RecordType, status: string): string {
  return (
    findDomainText(`statuses.${recordType}.${status}`) ??
    findDomainText(`statuses.${RESIDENT_RECORD_TYPES[recordType] ?? recordType}.${status}`) ??
    i18n.t('common.updated')
  );
}

/** The name of a deleted account is null. */
export function formatUserName(name: string | null): string {
  return name ?? i18n.t('common.deletedUser');
}
