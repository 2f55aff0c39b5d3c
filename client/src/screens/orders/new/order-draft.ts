import { describeIssue } from '@holgabun/contracts/errors';
import { getEarliestPutOutDate } from '@holgabun/contracts/order-rules';
import {
  createOrderRequestSchema,
  PUT_OUT_LOCATION_PRESETS,
  putOutLocationSchema,
} from '@holgabun/contracts/orders';
import { z } from 'zod';
import { type DraftForm, useDraftForm } from '../../../hooks/use-draft-form';
import type { ZodForm } from '../../../hooks/use-zod-form';
import { draftPhotosSchema } from '../../../store/draft-photos';
import type { Prefill } from '../../../store/drafts';
import { getServerNow } from '../../../store/server-time';

const draftLineSchema = z.object({
  feeItemId: z.string(),
  qty: z.number(),
  photos: draftPhotosSchema,
  /** What the resident saw when adding the line, to explain a later change of the fee table. */
  label: z.string(),
  addedFeeKrw: z.number().nullable(),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

const draftSchema = z.object({
  addressId: z.string(),
  items: z.array(draftLineSchema),
  putOutDate: z.string(),
  putOutLocation: z.string(),
  /** Photos from another service's record. The first line that is added takes them. */
  unassignedPhotos: draftPhotosSchema,
});
export type OrderDraft = z.infer<typeof draftSchema>;
export type OrderForm = ZodForm<OrderDraft>;

export const ORDER_DRAFT = { name: 'order', version: 1, draftSchema };

const requestFields = createOrderRequestSchema.shape;
const schema = draftSchema.extend({
  addressId: requestFields.addressId,
  putOutDate: requestFields.putOutDate.refine(
    (date) => date >= getEarliestPutOutDate(getServerNow()),
    describeIssue('PUT_OUT_DATE_TOO_EARLY', 'must be tomorrow or later in Seoul'),
  ),
  putOutLocation: putOutLocationSchema,
});

function applyPrefill({
  addressId,
  date,
  feeItemId,
  itemName = '',
  photos = [],
}: Prefill): Partial<OrderDraft> {
  const isDateAllowed = date !== undefined && date >= getEarliestPutOutDate(getServerNow());
  return {
    addressId,
    putOutDate: isDateAllowed ? date : undefined,
    items: feeItemId ? [{ feeItemId, qty: 1, photos, label: itemName, addedFeeKrw: null }] : [],
    unassignedPhotos: feeItemId ? [] : photos,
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
  return useDraftForm({ ...ORDER_DRAFT, schema, defaultValues, applyPrefill });
}
