import type { StatusTransitions } from '../common/status-history.ts';

export const MAX_BOX_COUNT = 50;
export const MAX_DONOR_NAME_LENGTH = 80;
export const MAX_VALUATION_LINE_COUNT = 100;
export const MAX_VALUATION_KRW = 1_000_000_000;

export const DONATION_KINDS = ['clothes', 'books'] as const;
export type DonationKind = (typeof DONATION_KINDS)[number];

export const DONATION_STATUSES = ['booked', 'collected', 'receipted', 'cancelled'] as const;
export type DonationStatus = (typeof DONATION_STATUSES)[number];

export const DONATION_STATUS_TRANSITIONS: StatusTransitions<DonationStatus> = {
  booked: ['collected', 'cancelled'],
  // An operator undoes a collection that was recorded by mistake.
  collected: ['receipted', 'booked'],
  // Voiding a receipt returns the donation to valuation.
  receipted: ['collected'],
  cancelled: [],
};

export function calculateValuationTotal(
  lines: readonly { qty: number; unitPriceKrw: number }[],
): number {
  return lines.reduce((totalKrw, line) => totalKrw + line.qty * line.unitPriceKrw, 0);
}
