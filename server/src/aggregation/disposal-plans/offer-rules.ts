import {
  addCalendarDays,
  getSeoulDate,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import {
  getOfferEnd,
  hasTimeForOption,
  isOfferType,
  type OfferType,
} from '@holgabun/contracts/disposal-plans/plan-rules';
import { MAX_AVAILABLE_DAYS } from '@holgabun/contracts/share/share-rules';
import type { PlanItemEntity } from './disposal-plan.entity.ts';
import type { PlanRecordRow } from './plan-record-queries.ts';
import {
  findRecord,
  getPlanDates,
  isItemGone,
  listItemLines,
  type PlanState,
} from './plan-state.ts';

const UNSOLD_STATUSES = ['closed_no_bid', 'expired'];

/** A post cannot outlast its service's limit, so a distant end is approached one day at a time. */
export function getPostEnd(state: PlanState, now: Date): Date {
  const latestEnd = toSeoulInstant(addCalendarDays(getSeoulDate(now), MAX_AVAILABLE_DAYS));
  const offerEnd = getOfferEnd(getPlanDates(state));
  return offerEnd < latestEnd ? offerEnd : latestEnd;
}

export function hasPlannedEnd(item: PlanItemEntity, post: PlanRecordRow): boolean {
  return item.postEndsAt !== null && item.postEndsAt.getTime() === post.availableUntil?.getTime();
}

/** False once the resident or the crew has removed the item or a part of it. */
export function isItemAvailable(state: PlanState, item: PlanItemEntity): boolean {
  return !item.isCheckedOff && !listItemLines(state, item).some((line) => line.collectedAt);
}

/** Lists the offers that `item` can have next, in order of preference. */
function listNextOfferTypes(state: PlanState, item: PlanItemEntity): OfferType[] {
  const record = findRecord(state, item.recordId);
  const unsoldTypes: OfferType[] = state.plan.isSharingUnsold ? ['share'] : [];
  if (!isOfferType(item.optionType) || isItemGone(state, item) || !isItemAvailable(state, item)) {
    return [];
  }
  if (!record) {
    return item.optionType === 'sale' ? ['sale', ...unsoldTypes] : [item.optionType];
  }
  if (record.recordType === 'sale_listing') {
    return UNSOLD_STATUSES.includes(record.status) ? unsoldTypes : [];
  }
  // A post that ended as planned is repeated if the put-out date moves later.
  return record.status === 'expired' && hasPlannedEnd(item, record) ? ['share'] : [];
}

/** Returns the type of the record that `item` lacks and still has time for. */
export function findMissingOffer(
  state: PlanState,
  item: PlanItemEntity,
  now: Date,
): OfferType | undefined {
  const dates = getPlanDates(state);
  return listNextOfferTypes(state, item).find((type) => hasTimeForOption(type, dates, now));
}
