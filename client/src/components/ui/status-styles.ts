import type { IconName } from './icon';
import type { Tone } from './tones';

interface StatusStyle {
  tone: Tone;
  icon: IconName;
}

/** A status name looks the same in every kind of record. */
const STATUS_STYLES: Record<string, StatusStyle> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  pending_payment: { tone: 'warning', icon: 'clock-outline' },
  submitted: { tone: 'info', icon: 'file-send-outline' },
  open: { tone: 'info', icon: 'bullhorn-outline' },
  bidding: { tone: 'info', icon: 'gavel' },
  quoted: { tone: 'warning', icon: 'file-document-outline' },
  paid: { tone: 'primary', icon: 'credit-card-check-outline' },
  scheduled: { tone: 'info', icon: 'calendar-check-outline' },
  booked: { tone: 'info', icon: 'calendar-check-outline' },
  reserved: { tone: 'warning', icon: 'bookmark-check-outline' },
  accepted: { tone: 'primary', icon: 'handshake-outline' },
  claimed: { tone: 'info', icon: 'account-check-outline' },
  unclaimed: { tone: 'warning', icon: 'calendar-alert' },
  started: { tone: 'info', icon: 'truck-fast-outline' },
  answered: { tone: 'success', icon: 'message-reply-text-outline' },
  approved: { tone: 'success', icon: 'check-decagram-outline' },
  collected: { tone: 'success', icon: 'truck-check-outline' },
  picked_up: { tone: 'success', icon: 'gift-outline' },
  done: { tone: 'success', icon: 'check-circle-outline' },
  receipted: { tone: 'success', icon: 'receipt-text-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  refunded: { tone: 'neutral', icon: 'cash-refund' },
  expired: { tone: 'neutral', icon: 'timer-off-outline' },
  closed_no_bid: { tone: 'neutral', icon: 'timer-off-outline' },
  declined: { tone: 'neutral', icon: 'close-circle-outline' },
  deleted: { tone: 'neutral', icon: 'trash-can-outline' },
  other_accepted: { tone: 'neutral', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'close-circle-outline' },
  released: { tone: 'neutral', icon: 'close-circle-outline' },
  post_deleted: { tone: 'neutral', icon: 'close-circle-outline' },
  post_expired: { tone: 'neutral', icon: 'timer-off-outline' },
  post_reopened: { tone: 'info', icon: 'bullhorn-outline' },
  reservation_expired: { tone: 'neutral', icon: 'timer-off-outline' },
  closed: { tone: 'neutral', icon: 'close-circle-outline' },
  no_show: { tone: 'error', icon: 'account-off-outline' },
  confirmed: { tone: 'success', icon: 'check-decagram-outline' },
  price_claimed: { tone: 'info', icon: 'tag-arrow-down-outline' },
  collection_scheduled: { tone: 'info', icon: 'calendar-check-outline' },
  rescheduled: { tone: 'info', icon: 'calendar-refresh-outline' },
  amended: { tone: 'info', icon: 'playlist-edit' },
  reopened: { tone: 'info', icon: 'restore' },
  price_proposed: { tone: 'warning', icon: 'tag-arrow-down-outline' },
  price_approved: { tone: 'success', icon: 'check-circle-outline' },
  price_declined: { tone: 'neutral', icon: 'close-circle-outline' },
  price_withdrawn: { tone: 'neutral', icon: 'close-circle-outline' },
  missed: { tone: 'error', icon: 'calendar-alert' },
  weight_corrected: { tone: 'info', icon: 'weight-kilogram' },
  receipt_voided: { tone: 'warning', icon: 'receipt-text-remove-outline' },
  payout_still_due: { tone: 'warning', icon: 'bank-transfer' },
  payout_written_off: { tone: 'neutral', icon: 'close-circle-outline' },
  payout_due: { tone: 'warning', icon: 'bank-transfer' },
  payout_transferred: { tone: 'success', icon: 'bank-check' },
  payout_reported_missing: { tone: 'error', icon: 'alert-outline' },
  payout_resolved: { tone: 'success', icon: 'check-circle-outline' },
  rejected: { tone: 'error', icon: 'close-octagon-outline' },
  suspended: { tone: 'error', icon: 'pause-circle-outline' },
  disputed: { tone: 'error', icon: 'alert-outline' },
  overdue: { tone: 'warning', icon: 'clock-alert-outline' },
  reported_still_here: { tone: 'warning', icon: 'bullhorn-outline' },
  reported_taken: { tone: 'info', icon: 'account-check-outline' },
  result_undone: { tone: 'info', icon: 'restore' },
  collection_failed: { tone: 'error', icon: 'alert-outline' },
};

export function getStatusStyle(status: string): StatusStyle {
  return STATUS_STYLES[status] ?? { tone: 'info', icon: 'information-outline' };
}
