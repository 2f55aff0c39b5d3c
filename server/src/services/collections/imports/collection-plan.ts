import type { RefundedItem } from '@holgabun/contracts/collections/discrepancies';
import type {
  CollectionImportReport,
  CollectionRow,
  CollectionSkipReason,
  SkippedCollectionRow,
} from '@holgabun/contracts/orders/collection-imports';
import { compareRowLocations, toRowList } from '@holgabun/contracts/common/imports';
import { isOrderCancelled, type OrderStatus } from '@holgabun/contracts/orders/order-rules';
import { getSeoulDate, toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import { findCollectionFailure } from '../../orders/order-lines.ts';
import type { OrderEntity } from '../../orders/order.entity.ts';
import { resolveVisitInstant } from '../stops/visit-plan.ts';

const DEFAULT_VISIT_TIME = '12:00';

const SKIP_REASONS_BY_STATUS: Record<OrderStatus, CollectionSkipReason | null> = {
  pending_payment: 'not_scheduled',
  paid: 'not_scheduled',
  scheduled: null,
  collected: 'already_collected',
  cancelled: null,
  refunded: null,
};

export interface OrderVisit {
  row: CollectionRow;
  order: OrderEntity;
}

export interface CollectionPlan {
  visits: OrderVisit[];
  /** Collections of cancelled orders. */
  refundedVisits: (OrderVisit & { items: RefundedItem[] })[];
  skippedRows: SkippedCollectionRow[];
}

function findFailureSkipReason(
  { row, order }: OrderVisit,
  hasFailedBefore: boolean,
): CollectionSkipReason | null {
  if (isOrderCancelled(order)) {
    return 'cancelled';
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

/** A date without a time gives the start of its day. */
export function getEarliestVisitInstant({ date, time }: CollectionRow): Date | null {
  return date ? toSeoulInstant(date, time ?? undefined) : null;
}

/** An undated row counts as today's. */
function findDateSkipReason({ row, order }: OrderVisit, now: Date): CollectionSkipReason | null {
  if ((getEarliestVisitInstant(row) ?? now) > now) {
    return 'future_date';
  }
  return (row.date ?? getSeoulDate(now)) < order.putOutDate ? 'before_put_out_date' : null;
}

export function findSkipReason(
  visit: OrderVisit,
  { hasFailedBefore, now }: { hasFailedBefore: boolean; now: Date },
): CollectionSkipReason | null {
  return (
    SKIP_REASONS_BY_STATUS[visit.order.status] ??
    (visit.row.failure && findFailureSkipReason(visit, hasFailedBefore)) ??
    findDateSkipReason(visit, now)
  );
}

/** Returns the time for the order's timeline. */
export function getVisitInstant({ row, order }: OrderVisit, now: Date): Date {
  const instant = row.date ? toSeoulInstant(row.date, row.time ?? DEFAULT_VISIT_TIME) : now;
  return resolveVisitInstant(order, instant, now);
}

export function createCollectionReport({
  visits,
  refundedVisits,
  skippedRows,
}: CollectionPlan): CollectionImportReport {
  const rows = visits.map((visit) => visit.row);
  return {
    collected: toRowList(rows.filter((row) => !row.failure)),
    failed: toRowList(rows.filter((row) => row.failure)),
    refunded: toRowList(refundedVisits.map((visit) => visit.row)),
    skipped: toRowList(skippedRows.toSorted(compareRowLocations)),
  };
}
