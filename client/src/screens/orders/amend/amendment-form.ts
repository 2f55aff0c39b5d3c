import { findSurchargeWithoutBase, type LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { allocateItems, type CreateAmendmentRequest } from '@holgabun/contracts/orders/amendments';
import { calculateOrderTotal, getEarliestPutOutDate } from '@holgabun/contracts/orders/order-rules';
import {
  type Order,
  pricedItemSchema,
  putOutLocationSchema,
} from '@holgabun/contracts/orders/orders';
import { hashKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { type DraftForm, useDraftForm } from '../../../hooks/use-draft-form';
import type { ZodForm } from '../../../hooks/use-zod-form';
import { ORDER_AMENDMENT_DRAFT } from '../../../store/draft-definitions/orders';
import { getRecordDraft } from '../../../store/drafts';
import { getServerNow } from '../../../store/server-time';

export type AmendmentValues = z.infer<typeof ORDER_AMENDMENT_DRAFT.schema>;
export type FormItem = AmendmentValues['items'][number];
export type AmendmentForm = ZodForm<AmendmentValues>;

const schema = ORDER_AMENDMENT_DRAFT.schema.extend({ putOutLocation: putOutLocationSchema });

/** A missing measurement becomes null, so that equal amounts serialize equally. */
function toAmount({ qty, measurement }: LineAmount): LineAmount {
  return { qty, measurement: measurement ?? null };
}

/** Starts from the order's lines, with each of the crew's size corrections in place of its line. */
function buildDefaultValues(order: Order, now: Date): AmendmentValues {
  const items = order.items.flatMap((line): FormItem[] => {
    const item = { ...pricedItemSchema.parse(line), lineId: line.id };
    const { sizeCorrection } = line;
    return sizeCorrection && sizeCorrection.feeItemId !== line.feeItemId
      ? [{ ...item, qty: 0 }, sizeCorrection]
      : [{ ...item, ...sizeCorrection }];
  });
  const earliestDate = getEarliestPutOutDate(now);
  const isNewDateRequired = order.collectionFailure !== null && order.putOutDate < earliestDate;
  return {
    revision: order.revision,
    items: items.map((item) => ({ ...item, ...toAmount(item) })),
    putOutDate: isNewDateRequired ? earliestDate : order.putOutDate,
    putOutLocation: order.putOutLocation,
  };
}

/** A draft of another revision is discarded, because its lines are no longer the order's. */
export function useAmendmentDraft(order: Order): DraftForm<AmendmentValues, AmendmentValues> {
  const draft = getRecordDraft(ORDER_AMENDMENT_DRAFT, order.id);
  return useDraftForm({
    draft: { ...draft, schema: draft.schema.refine(({ revision }) => revision === order.revision) },
    schema,
    defaultValues: buildDefaultValues(order, getServerNow()),
    isEdit: true,
  });
}

export function setItemAmount(form: AmendmentForm, index: number, amount: LineAmount): void {
  const items = form
    .getValues('items')
    .map((item, itemIndex) => (itemIndex === index ? { ...item, ...toAmount(amount) } : item))
    .filter((item) => item.lineId !== undefined || item.qty > 0);
  form.setValue('items', items);
}

export function isCollectedItem(order: Order, { lineId }: FormItem): boolean {
  return order.items.some((line) => line.id === lineId && line.collectedAt);
}

/** Changes the last uncollected item of `feeItem`, which is the one that the picker shows, or adds one. */
export function setFeeItemAmount(
  form: AmendmentForm,
  order: Order,
  feeItem: FeeItem,
  amount: LineAmount,
): void {
  const items = form.getValues('items');
  const index = items.findLastIndex(
    (item) => item.feeItemId === feeItem.id && !isCollectedItem(order, item),
  );
  if (index >= 0) {
    setItemAmount(form, index, amount);
  } else if (amount.qty > 0) {
    form.setValue('items', [
      ...items,
      pricedItemSchema.parse({ ...feeItem, ...amount, feeItemId: feeItem.id }),
    ]);
  }
}

/** Prices `item` by the server's rule: quantity that was already bought keeps its fee. */
export function calculateItemTotal(order: Order, feeItems: FeeItem[], item: FormItem): number {
  const currentFeeKrw = feeItems.find(({ id }) => id === item.feeItemId)?.feeKrw ?? item.feeKrw;
  const ownLines = order.items.filter((line) => line.id === item.lineId);
  const allocations = allocateItems(ownLines, [item], () => currentFeeKrw).flatMap(
    (allocatedItem) => allocatedItem.allocations,
  );
  return calculateOrderTotal(
    allocations.map(({ keptLine, qty }) => ({ feeKrw: keptLine?.feeKrw ?? currentFeeKrw, qty })),
  );
}

function isChangedItem(order: Order, item: FormItem): boolean {
  const line = order.items.find(({ id }) => id === item.lineId);
  return !line || hashKey([toAmount(item)]) !== hashKey([toAmount(line)]);
}

export interface AmendmentPreview {
  request: CreateAmendmentRequest;
  /** Positive for an amount to pay, and negative for a refund. */
  differenceKrw: number;
  hasChanges: boolean;
  hasItemsToCollect: boolean;
  hasSurchargeWithoutBase: boolean;
}

export function previewAmendment(
  order: Order,
  feeItems: FeeItem[],
  values: Omit<AmendmentValues, 'revision'>,
): AmendmentPreview {
  const { putOutDate, putOutLocation } = values;
  const items = values.items.filter((item) => item.qty > 0);
  const totalKrw = items.reduce(
    (sumKrw, item) => sumKrw + calculateItemTotal(order, feeItems, item),
    0,
  );
  const hasItemsToCollect = items.some((item) => !isCollectedItem(order, item));
  const hasItemChanges = values.items.some((item) => isChangedItem(order, item));
  const listedFeeItems = feeItems.filter(({ id }) => items.some((item) => item.feeItemId === id));
  return {
    request: {
      items: items.map(({ lineId, feeItemId, qty, measurement }) => ({
        lineId,
        feeItemId,
        qty,
        measurement,
      })),
      ...(hasItemsToCollect && { putOutDate, putOutLocation }),
      expectedRevision: order.revision,
      expectedTotalKrw: totalKrw,
    },
    differenceKrw: totalKrw - order.totalKrw,
    hasChanges:
      hasItemChanges || putOutDate !== order.putOutDate || putOutLocation !== order.putOutLocation,
    hasItemsToCollect,
    hasSurchargeWithoutBase: hasItemChanges && findSurchargeWithoutBase(listedFeeItems) >= 0,
  };
}
