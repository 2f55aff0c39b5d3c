import type {
  CollectionImportReport,
  CollectionRow,
  CollectionSkipReason,
  SkippedCollectionRow,
} from '@holgabun/contracts/orders/collection-imports';
import { compareRowLocations, toRowList } from '@holgabun/contracts/common/imports';
import type { OrderStatus } from '@holgabun/contracts/orders/order-rules';
import { toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import { findCollectionFailure } from '../orders/order-lines.ts';
import type { OrderEntity } from '../orders/order.entity.ts';

const DEFAULT_VISIT_TIME = '12:00';

const SKIP_REASONS_BY_STATUS: Record<OrderStatus, CollectionSkipReason | null> = {
  pending_payment: 'not_scheduled',
  paid: 'not_scheduled',
  scheduled: null,
  collected: 'already_collected',
  cancelled: 'cancelled',
  refunded: 'cancelled',
};

export interface OrderVisit {
  row: CollectionRow;
  order: OrderEntity;
}

export interface CollectionPlan {
  visits: OrderVisit[];
  skippedRows: SkippedCollectionRow[];
}

export function findSkipReason(
  { row, order }: OrderVisit,
  { hasFailedBefore }: { hasFailedBefore: boolean },
): CollectionSkipReason | null {
  const statusReason = SKIP_REASONS_BY_STATUS[order.status];
  if (statusReason || !row.failure) {
    return statusReason;
  }
  if (findCollectionFailure(order)) {
    return 'already_recorded';
  }
  if (!hasFailedBefore) {
    return null;
  }
  // Moving the date has cleared the earlier failure, and only a date tells a new one from it.
  if (!row.date) {
    return 'undated_repeat_failure';
  }
  return row.date < order.putOutDate ? 'already_recorded' : null;
}

/** Returns the time for the order's timeline, which stays between the order's creation and `now`. */
export function getVisitInstant({ row, order }: OrderVisit, now: Date): Date {
  const instant = row.date ? toSeoulInstant(row.date, row.time ?? DEFAULT_VISIT_TIME) : now;
  return instant > order.createdAt && instant < now ? instant : now;
}

export function createCollectionReport({
  visits,
  skippedRows,
}: CollectionPlan): CollectionImportReport {
  const rows = visits.map((visit) => visit.row);
  return {
    collected: toRowList(rows.filter((row) => !row.failure)),
    failed: toRowList(rows.filter((row) => row.failure)),
    skipped: toRowList(skippedRows.toSorted(compareRowLocations)),
  };
}
