import { lineMeasurementSchema } from '@holgabun/contracts/catalog/fee-lines';
import { pricedItemSchema } from '@holgabun/contracts/orders/orders';
import { z } from 'zod';
import { draftPhotosSchema } from '../draft-photos';

const orderLineSchema = z.object({
  feeItemId: z.string(),
  qty: z.number(),
  measurement: lineMeasurementSchema.optional(),
  photos: draftPhotosSchema,
  /** What the resident saw when adding the line, to explain a later change of the fee table. */
  label: z.string(),
  addedFeeKrw: z.number().nullable(),
});

export const ORDER_DRAFT = {
  name: 'order',
  schema: z.object({
    addressId: z.string(),
    items: z.array(orderLineSchema),
    putOutDate: z.string(),
    putOutLocation: z.string(),
    /** Photos from another service's record. The first line that is added takes them. */
    unassignedPhotos: draftPhotosSchema,
  }),
};

export const ORDER_AMENDMENT_DRAFT = {
  name: 'order_amendment',
  schema: z.object({
    /** The order's revision when the edit began. */
    revision: z.number(),
    /** A removed line of the order stays with `qty` 0, so that it can be restored. */
    items: z.array(pricedItemSchema.extend({ lineId: z.string().optional() })),
    putOutDate: z.string(),
    putOutLocation: z.string(),
  }),
};

export const MISSED_COLLECTION_DRAFT = {
  name: 'missed_collection',
  schema: z.object({ note: z.string(), photos: draftPhotosSchema }),
};
