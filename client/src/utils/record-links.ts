import type { RecordType } from '@holgabun/contracts/common/records';
import type { Notification } from '@holgabun/contracts/messaging/notifications';

const RECORD_ROUTES: Record<RecordType, string> = {
  disposal_plan: '/disposal-plans/[id]',
  order: '/orders/[id]',
  share_post: '/share-posts/[id]',
  pickup_request: '/pickup-requests/[id]',
  carry_out: '/carry-out/[id]',
  sale_listing: '/sale-listings/[id]',
  clothes_pickup: '/clothes-pickups/[id]',
  donation: '/donations/[id]',
  construction_report: '/construction-reports/[id]',
  chat_thread: '/chat/[id]',
  support_ticket: '/support-tickets/[id]',
  partner: '/partner/status',
  carry_out_job: '/partner/carry-out/[id]',
  sale_job: '/partner/sale-listings/[id]',
  clothes_job: '/partner/clothes-pickups/[id]',
  dictionary_entry: '/dictionary/[id]',
  account: '/profile',
};

export function getRecordHref(recordType: RecordType, id: string): string {
  return RECORD_ROUTES[recordType].replace('[id]', id);
}

const NOTIFICATION_ROUTES: Partial<Record<Notification['type'], string>> = {
  settlement_recorded: '/partner/settlements',
  settlement_repaid: '/partner/settlements',
  settlement_written_off: '/partner/settlements',
  settlement_reversed: '/partner/settlements',
};

export function getNotificationHref({ type, recordType, recordId }: Notification): string {
  return NOTIFICATION_ROUTES[type] ?? getRecordHref(recordType, recordId);
}
