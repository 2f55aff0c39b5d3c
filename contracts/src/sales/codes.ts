export const SALE_ERROR_CODES = [
  'BIDDING_CLOSED',
  'OFFER_CHANGED',
  'PRICE_NOT_LOWER',
  'PRICE_APPROVAL_PENDING',
  'PAYOUT_ACCOUNT_REQUIRED',
] as const;

export const SALE_NOTIFICATION_TYPES = [
  'sale_bid_received',
  'sale_bid_withdrawn',
  'sale_bidding_closed',
  'sale_closed_no_bid',
  'sale_expired',
  'sale_bid_accepted',
  'sale_bid_not_accepted',
  'sale_collection_scheduled',
  'sale_price_proposed',
  'sale_price_approved',
  'sale_price_declined',
  'sale_collected',
  'sale_cancelled',
  'sale_reopened',
  'payout_account_needed',
  'payout_transferred',
  'payout_reported_missing',
  'payout_resolved',
] as const;
