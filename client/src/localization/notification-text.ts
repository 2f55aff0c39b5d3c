import type { RecordType } from '@holgabun/contracts/common/records';
import type { Notification } from '@holgabun/contracts/messaging/notifications';
import { formatDate } from './formatters';
import { getLanguage, i18n } from './i18n';
import { findDomainText } from './messages';
import { translateItemCode } from './trade-text';

function getEnglishName({ englishName }: Notification['params']): string | undefined {
  return getLanguage() === 'en' && englishName ? String(englishName) : undefined;
}

/** The title of a trade or a construction report is a code; any other is display text. */
function translateTitle(recordType: RecordType, title: string): string {
  return recordType === 'construction_report'
    ? i18n.t(`construction.wasteTypes.${title}`, '')
    : (translateItemCode(recordType, title) ?? title);
}

/** A newer server can send a type that this release has no text for. */
export function getNotificationText({
  type,
  params,
}: Pick<Notification, 'type' | 'params'>): string {
  const englishName = getEnglishName(params);
  const localParams = englishName ? { ...params, itemName: englishName } : params;
  return findDomainText(`notifications.${type}`, localParams) ?? i18n.t('common.updated');
}

/** Names the item, neighbourhood and date. It is empty for an entry about an account. */
export function formatNotificationSubject({ recordType, params }: Notification): string {
  const { title, neighborhood, date } = params;
  const itemName = getEnglishName(params) ?? (title && translateTitle(recordType, String(title)));
  return [itemName, neighborhood, date && formatDate(String(date))].filter(Boolean).join(' · ');
}
