import { lineMeasurementSchema } from '@holgabun/contracts/catalog/fee-lines';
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

export const MISSED_COLLECTION_DRAFT = {
  name: 'missed_collection',
  schema: z.object({ note: z.string(), photos: draftPhotosSchema }),
};
