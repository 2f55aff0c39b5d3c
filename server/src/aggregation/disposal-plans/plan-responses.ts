import type { Payment, Transaction } from '@holgabun/contracts/billing/payments';
import type { Photo } from '@holgabun/contracts/common/photos';
import { getOfferEnd, isOfferType } from '@holgabun/contracts/disposal-plans/plan-rules';
import type {
  DisposalPlan,
  PlanItem,
  PlanRecord,
  PlanTotals,
} from '@holgabun/contracts/disposal-plans/plans';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import { selectPhotos } from '../../platform/media/photos.service.ts';
import { toOrder } from '../../services/orders/order-responses.ts';
import type { PlanItemEntity } from './disposal-plan.entity.ts';
import {
  findRecord,
  getItemStatus,
  getPlanDates,
  listItemLines,
  type PlanState,
} from './plan-state.ts';

interface ResponseContext {
  photosById: Map<string, Photo>;
  pendingPayment: Payment | null;
  transactions: Transaction[];
  now: Date;
}

function sumAmounts(amountsKrw: (number | null | undefined)[]): number {
  return amountsKrw.reduce<number>((totalKrw, amountKrw) => totalKrw + (amountKrw ?? 0), 0);
}

function toPlanRecord(state: PlanState, recordId: string | null): PlanRecord | null {
  const row = findRecord(state, recordId);
  if (!row) {
    return null;
  }
  const { availableUntil, pickupMarkedAt, deadlineAt, ...fields } = row;
  return { ...fields, deadlineAt: deadlineAt?.toISOString() ?? null };
}

function toPlanItem(
  state: PlanState,
  item: PlanItemEntity,
  photosById: Map<string, Photo>,
): PlanItem {
  return {
    id: item.id,
    dictionaryEntryId: item.dictionaryEntryId,
    name: item.name,
    englishName: item.englishName,
    optionType: item.optionType,
    qty: item.qty,
    photoIds: item.photoIds,
    photos: selectPhotos(photosById, item.photoIds),
    status: getItemStatus(state, item),
    recordId: item.recordId,
    record: toPlanRecord(state, item.recordId),
    feeItemId: item.stickerLines[0]?.feeItemId ?? null,
    stickerLines: item.stickerLines,
    hasSticker: listItemLines(state, item).length > 0,
    refundKrw: item.refundKrw,
    hasFreePickup: item.hasFreePickup,
  };
}

function calculateTotals(items: PlanItem[], transactions: Transaction[]): PlanTotals {
  const sumTransactions = (type: Transaction['type']): number =>
    sumAmounts(transactions.filter((row) => row.type === type).map((row) => row.amountKrw));
  const refundableItems = items.filter(
    ({ status, optionType, hasSticker }) =>
      hasSticker && (status === 'offered' || (status === 'waiting' && isOfferType(optionType))),
  );
  // Several items can share one clothes pickup.
  const earningsByRecordId = new Map(
    items
      .filter((item) => item.status === 'sold')
      .map((item) => [item.recordId, item.record?.amountKrw]),
  );
  return {
    paidKrw: sumTransactions('charge'),
    refundedKrw: sumTransactions('refund'),
    refundableKrw: calculateOrderTotal(refundableItems.flatMap((item) => item.stickerLines)),
    savedKrw: sumAmounts(items.map((item) => item.refundKrw)),
    earnedKrw: sumAmounts([...earningsByRecordId.values()]),
  };
}

export function toDisposalPlan(state: PlanState, context: ResponseContext): DisposalPlan {
  const { plan, order } = state;
  const items = state.items.map((item) => toPlanItem(state, item, context.photosById));
  const dates = getPlanDates(state);
  return {
    ...dates,
    id: plan.id,
    addressId: plan.addressId,
    address: plan.address,
    status: plan.status,
    isSharingUnsold: plan.isSharingUnsold,
    items,
    orderId: order?.id ?? null,
    totalKrw: order?.totalKrw ?? 0,
    order: order && toOrder(order, context.now),
    pendingPayment: context.pendingPayment,
    offersEndAt: getOfferEnd(dates).toISOString(),
    carryOut: toPlanRecord(state, plan.carryOutId),
    recordError: plan.status === 'active' ? plan.recordError : null,
    totals: calculateTotals(items, context.transactions),
    createdAt: plan.createdAt.toISOString(),
  };
}
