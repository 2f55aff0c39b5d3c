import { describeIssue } from '@holgabun/contracts/common/errors';
import { getEarliestPutOutDate } from '@holgabun/contracts/orders/order-rules';
import {
  createOrderRequestSchema,
  PUT_OUT_LOCATION_PRESETS,
  putOutLocationSchema,
} from '@holgabun/contracts/orders/orders';
import type { z } from 'zod';
import { type DraftForm, useDraftForm } from '../../../hooks/use-draft-form';
import type { ZodForm } from '../../../hooks/use-zod-form';
import { ORDER_DRAFT } from '../../../store/draft-definitions/orders';
import type { Prefill } from '../../../store/drafts';
import { getServerNow } from '../../../store/server-time';

export type OrderDraft = z.infer<typeof ORDER_DRAFT.schema>;
export type DraftLine = OrderDraft['items'][number];
export type OrderForm = ZodForm<OrderDraft>;

const requestFields = createOrderRequestSchema.shape;
const schema = ORDER_DRAFT.schema.extend({
  addressId: requestFields.addressId,
  putOutDate: requestFields.putOutDate.refine(
    (date) => date >= getEarliestPutOutDate(getServerNow()),
    describeIssue('PUT_OUT_DATE_TOO_EARLY', 'must be tomorrow or later in Seoul'),
  ),
  putOutLocation: putOutLocationSchema,
});

function applyPrefill(
  { addressId, date, feeItemId, itemName = '', photos = [], formValues }: Prefill,
  storedDraft: Partial<OrderDraft> = {},
): Partial<OrderDraft> {
  if (formValues) {
    return ORDER_DRAFT.schema.partial().safeParse(formValues).data ?? {};
  }
  const isDateAllowed = date !== undefined && date >= getEarliestPutOutDate(getServerNow());
  const { items = [], unassignedPhotos = [] } = storedDraft;
  const isNewItem = feeItemId !== undefined && !items.some((line) => line.feeItemId === feeItemId);
  return {
    addressId,
    putOutDate: isDateAllowed ? date : undefined,
    items: isNewItem
      ? [...items, { feeItemId, qty: 1, photos, label: itemName, addedFeeKrw: null }]
      : items,
    unassignedPhotos: feeItemId ? unassignedPhotos : photos,
  };
}

export function useOrderDraft(): DraftForm<OrderDraft, OrderDraft> {
  const defaultValues = {
    addressId: '',
    items: [],
    putOutDate: getEarliestPutOutDate(getServerNow()),
    putOutLocation: PUT_OUT_LOCATION_PRESETS.frontDoor,
    unassignedPhotos: [],
  };
  return useDraftForm({ draft: ORDER_DRAFT, schema, defaultValues, applyPrefill });
}
