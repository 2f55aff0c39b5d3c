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
  paying: 'bank-transfer',
  paid: 'bank-check',
  reported: 'alert-outline',
  closed_no_bid: 'timer-off-outline',
  expired: 'timer-off-outline',
  cancelled: 'close-circle-outline',
} satisfies Record<string, IconName>;
export type SaleStage = keyof typeof SALE_STAGE_ICONS;

type SaleProgress = Pick<SaleBooking, 'proposedPriceKrw' | 'collectionDate' | 'payout'>;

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
      return progress?.collectionDate ? 'collecting' : 'scheduling';
    case 'collected':
      if (progress?.payout && canRecordTransfer(progress.payout)) {
        return 'paying';
      }
      return progress?.payout?.status === 'missing' ? 'reported' : 'paid';
    default:
      return status;
  }
}

export function getListingStage(listing: SaleListingDetail, now: Date): SaleStage {
  return getSaleStage(listing, listing, now);
}

/** Returns null when the seller accepted another partner's bid. */
export function getAssignmentStage(job: SaleAssignment, now: Date): SaleStage | null {
  const isSold = job.status === 'accepted' || job.status === 'collected';
  return isSold && !job.assignment ? null : getSaleStage(job, job.assignment, now);
}

export function isUnsold(status: SaleStatus): boolean {
  return status === 'closed_no_bid' || status === 'expired' || status === 'cancelled';
}

export function getExpectedSaleStatuses(status: SaleStatus): string[] {
  return isUnsold(status)
    ? []
    : ['bidding', 'accepted', 'collection_scheduled', 'collected', 'payout_transferred'];
}
