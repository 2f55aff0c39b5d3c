import { addDuration } from '../common/seoul-time.ts';
import type { NotificationType } from './notifications.ts';
import { skipQuietHours, SMS_ESCALATION_DELAY_MS } from './sms.ts';

/**
 * - `inbox_only`: no SMS.
 * - `urgent`: an SMS if the inbox entry is unread after `SMS_ESCALATION_DELAY_MS`.
 * - `urgent_once`: `urgent` for a record's first notification of the type, `inbox_only` afterwards.
 * - `urgent_daytime`: `urgent`, but after `QUIET_HOURS`. For a deadline that can pass at night.
 * - `immediate`: an SMS at once, regardless of the read state and the user's settings.
 */
export type Urgency = 'inbox_only' | 'urgent' | 'urgent_once' | 'urgent_daytime' | 'immediate';

/** A type is urgent if missing it costs money or a trip. A type that is not listed is `inbox_only`. */
export const NOTIFICATION_URGENCIES = {
  payout_account_changed: 'immediate',
  account_warned: 'urgent',
  account_suspended: 'urgent',
  account_reinstated: 'urgent',

  order_collection_failed: 'urgent',
  order_size_corrected: 'urgent',
  order_reopened: 'urgent',
  order_date_moved: 'urgent',
  order_increased: 'urgent',
  order_reduced: 'urgent',
  order_cancelled: 'urgent',
  order_refunded: 'immediate',
  payment_returned: 'immediate',

  pickup_accepted: 'urgent',
  pickup_released: 'urgent',
  pickup_no_show: 'urgent',
  pickup_reservation_expired: 'urgent_daytime',
  share_post_deleted: 'urgent',

  partner_approved: 'urgent',
  partner_rejected: 'urgent',
  partner_suspended: 'urgent',

  quote_received: 'urgent_once',
  quote_booked: 'urgent',
  chosen_quote_withdrawn: 'urgent',
  carry_out_completed: 'urgent',
  carry_out_cancelled: 'urgent',
  carry_out_refunded: 'immediate',
  carry_out_job_cancelled: 'urgent',
  carry_out_job_disputed: 'urgent',
  carry_out_job_edited: 'urgent',
  carry_out_date_proposed: 'urgent',
  carry_out_date_accepted: 'urgent',
  carry_out_date_declined: 'urgent',
  extra_charge_proposed: 'urgent',
  extra_charge_paid: 'urgent',
  extra_charge_declined: 'urgent',

  sale_bid_received: 'urgent_once',
  sale_bidding_closed: 'urgent_daytime',
  sale_bid_accepted: 'urgent',
  sale_collection_scheduled: 'urgent',
  sale_price_proposed: 'urgent',
  sale_price_approved: 'urgent',
  sale_price_declined: 'urgent',
  sale_cancelled: 'urgent',
  sale_reopened: 'urgent',
  sale_rescheduled: 'urgent',
  sale_cancelled_by_operator: 'urgent',
  pickup_missed: 'urgent_daytime',
  assignment_overdue: 'urgent_daytime',
  assignment_revoked: 'urgent',
  payout_account_needed: 'urgent',
  payout_reported_missing: 'urgent',
  payout_still_due: 'urgent',
  settlement_reversed: 'urgent',

  clothes_claimed: 'urgent',
  clothes_released: 'urgent',
  clothes_unclaimed: 'urgent_daytime',
  clothes_expired: 'urgent_daytime',
  clothes_cancelled: 'urgent',
  clothes_rescheduled: 'urgent',
  clothes_weight_corrected: 'urgent',
  donation_cancelled: 'urgent',
  donation_rescheduled: 'urgent',
  donation_receipt_voided: 'urgent',

  construction_report_rejected: 'urgent',
  construction_report_reopened: 'urgent',
  plan_records_failed: 'urgent_daytime',
  support_ticket_answered: 'urgent',
} as const satisfies Partial<Record<NotificationType, Urgency>>;

export type SmsNotificationType = keyof typeof NOTIFICATION_URGENCIES;

export function isSmsNotificationType(type: NotificationType): type is SmsNotificationType {
  return type in NOTIFICATION_URGENCIES;
}

export function getUrgency(type: NotificationType): Urgency {
  return isSmsNotificationType(type) ? NOTIFICATION_URGENCIES[type] : 'inbox_only';
}

/** Returns when an unread notification goes by SMS, or null if its read state decides nothing. */
export function getSmsDueAt(type: NotificationType, createdAt: Date): Date | null {
  const urgency = getUrgency(type);
  if (urgency === 'inbox_only' || urgency === 'immediate') {
    return null;
  }
  const dueAt = addDuration(createdAt, SMS_ESCALATION_DELAY_MS);
  return urgency === 'urgent_daytime' ? skipQuietHours(dueAt) : dueAt;
}
