import { canRecordTransfer } from '@holgabun/contracts/billing/payouts';
import type { SaleStatus } from '@holgabun/contracts/sales/sale-rules';
import type {
  SaleBooking,
  SaleItem,
  SaleAssignment,
  SaleListingDetail,
} from '@holgabun/contracts/sales/sales';
import type { IconName } from '../../components/ui';

/** A stage is finer than a status: it also identifies who acts next. */
export const SALE_STAGE_ICONS = {
  bidding: 'gavel',
  choosing: 'timer-sand',
  scheduling: 'calendar-clock-outline',
  repricing: 'tag-arrow-down-outline',
  collecting: 'truck-outline',
  missed: 'calendar-alert',
  paying: 'bank-transfer',
  paid: 'bank-check',
  reported: 'alert-outline',
  written_off: 'close-circle-outline',
  bids_withdrawn: 'timer-off-outline',
  closed_no_bid: 'timer-off-outline',
  expired: 'timer-off-outline',
  cancelled: 'close-circle-outline',
} satisfies Record<string, IconName>;
type ListingStage = keyof typeof SALE_STAGE_ICONS;
/** Bids are sealed, so only the seller learns that one was withdrawn. */
type SaleStage = Exclude<ListingStage, 'bids_withdrawn'>;

type SaleProgress = Pick<
  SaleBooking,
  'proposedPriceKrw' | 'collectionDate' | 'isMissed' | 'payout'
>;

function getSaleStage(
  { status, closesAt }: SaleItem,
  progress: SaleProgress | null,
  now: Date,
): SaleStage {
  switch (status) {
    case 'bidding':
      return now < new Date(closesAt) ? 'bidding' : 'choosing';
    case 'accepted':
      if (progress?.proposedPriceKrw) {
        return 'repricing';
      }
      if (progress?.isMissed) {
        return 'missed';
      }
      return progress?.collectionDate ? 'collecting' : 'scheduling';
    case 'collected':
      if (progress?.payout && canRecordTransfer(progress.payout)) {
        return 'paying';
      }
      if (progress?.payout?.status === 'written_off') {
        return 'written_off';
      }
      return progress?.payout?.status === 'missing' ? 'reported' : 'paid';
    default:
      return status;
  }
}

export function getListingStage(listing: SaleListingDetail, now: Date): ListingStage {
  const stage = getSaleStage(listing, listing, now);
  return stage === 'closed_no_bid' && listing.hasWithdrawnBid ? 'bids_withdrawn' : stage;
}

/** Returns null when the seller accepted another partner's bid. */
export function getAssignmentStage(listing: SaleAssignment, now: Date): SaleStage | null {
  const isSold = listing.status === 'accepted' || listing.status === 'collected';
  return isSold && !listing.assignment ? null : getSaleStage(listing, listing.assignment, now);
}

export function isUnsold(status: SaleStatus): boolean {
  return status === 'closed_no_bid' || status === 'expired' || status === 'cancelled';
}

export function getExpectedSaleStatuses(status: SaleStatus): string[] {
  return isUnsold(status)
    ? []
    : ['bidding', 'accepted', 'collection_scheduled', 'collected', 'payout_transferred'];
}
