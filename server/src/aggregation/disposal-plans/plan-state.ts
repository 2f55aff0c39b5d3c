import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import {
  isGone,
  type PlanDates,
  type PlanItemStatus,
  type PlanStatus,
} from '@holgabun/contracts/disposal-plans/plan-rules';
import type { PlanRecordType } from '@holgabun/contracts/disposal-plans/plans';
import { canAmendOrder, isOrderCancelled } from '@holgabun/contracts/orders/order-rules';
import type { OrderEntity, OrderLineEntity } from '../../services/orders/order.entity.ts';
import type { DisposalPlanEntity, PlanItemEntity } from './disposal-plan.entity.ts';
import type { PlanRecordRow } from './plan-record-queries.ts';

/** A locked plan with everything that it follows. `PlanStore` saves changes to `plan` and `items`. */
export interface PlanState {
  plan: DisposalPlanEntity;
  items: PlanItemEntity[];
  /** Locked. Null without stickers, and once an unpaid order is deleted. */
  order: OrderEntity | null;
  recordsById: Map<string, PlanRecordRow>;
}

/** The record statuses in which a taker has the item. */
const REUSE_STATUSES: Partial<Record<PlanRecordType, Record<string, PlanItemStatus>>> = {
  share_post: { picked_up: 'given' },
  sale_listing: { collected: 'sold' },
  clothes_pickup: { collected: 'sold', paid: 'sold' },
  donation: { collected: 'donated', receipted: 'donated' },
};

export function getPlanDates({ plan, order }: PlanState): PlanDates {
  const putOutDate = order && !isOrderCancelled(order) ? order.putOutDate : null;
  return { deadlineDate: plan.deadlineDate, putOutDate };
}

export function findRecord(state: PlanState, recordId: string | null): PlanRecordRow | undefined {
  return recordId === null ? undefined : state.recordsById.get(recordId);
}

/** Returns the order's lines for `item` that are not refunded. A cancelled order keeps its rows. */
export function listItemLines({ order }: PlanState, item: PlanItemEntity): OrderLineEntity[] {
  if (!order || item.refundKrw !== null) {
    return [];
  }
  return order.lines
    .filter((line) => item.stickerLines.some(({ id }) => id === line.id))
    .filter((line) => line.collectedAt || !isOrderCancelled(order));
}

/** A collected line takes precedence, because the plan removes the line of an item whose taker came first. */
export function getItemStatus(state: PlanState, item: PlanItemEntity): PlanItemStatus {
  const lines = listItemLines(state, item);
  const record = findRecord(state, item.recordId);
  const reuseStatus = record && REUSE_STATUSES[record.recordType]?.[record.status];
  if (lines.some((line) => line.collectedAt)) {
    return lines.every((line) => line.collectedAt) ? 'collected' : 'to_put_out';
  }
  if (reuseStatus) {
    return reuseStatus;
  }
  if (item.isCheckedOff) {
    return 'checked_off';
  }
  if (state.plan.status === 'cancelled' || state.plan.status === 'expired') {
    return 'cancelled';
  }
  if (state.plan.status === 'pending_payment') {
    return 'waiting';
  }
  if (record?.isActive) {
    return 'offered';
  }
  if (lines.length > 0) {
    return 'to_put_out';
  }
  return item.hasFreePickup ? 'e_waste' : 'uncovered';
}

export function isItemGone(state: PlanState, item: PlanItemEntity): boolean {
  return isGone(getItemStatus(state, item));
}

/** Returns the status of a plan that has started. */
export function getStartedStatus(state: PlanState, now: Date): PlanStatus {
  const { plan, items, order } = state;
  const statuses = items.map((item) => getItemStatus(state, item));
  if (statuses.includes('offered') || (order && canAmendOrder(order))) {
    return 'active';
  }
  const isAbandoned =
    order && isOrderCancelled(order) && statuses.every((status) => status === 'uncovered');
  if (isAbandoned && plan.status === 'active') {
    return 'cancelled';
  }
  return statuses.every(isGone) || plan.deadlineDate < getSeoulDate(now) ? 'completed' : 'active';
}
