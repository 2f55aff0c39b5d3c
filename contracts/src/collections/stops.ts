import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { createTextSchema, districtCodeSchema, MAX_SEARCH_QUERY_LENGTH } from '../common/fields.ts';
import { photoSchema } from '../common/photos.ts';
import { orderSchema } from '../orders/orders.ts';
import { CERTIFICATE_VALIDITIES } from './certificates.ts';

/** Beyond this count, a list leaves out its oldest stops. The lookup still finds them. */
export const MAX_STOP_COUNT = 5000;

/** An order as a crew sees it: where and what, without the resident or the payment. */
export const stopSchema = orderSchema
  .pick({
    id: true,
    status: true,
    items: true,
    putOutDate: true,
    expectedCollectionDate: true,
    putOutLocation: true,
    overdueReport: true,
  })
  .extend({
    reservationNo: z.string(),
    validity: z.enum(CERTIFICATE_VALIDITIES),
    address: addressSnapshotSchema,
    photos: z.array(photoSchema),
  });
export type Stop = z.infer<typeof stopSchema>;

export const stopListQuerySchema = z.object({ districtCode: districtCodeSchema });
export type StopListQuery = z.infer<typeof stopListQuerySchema>;

export const stopLookupQuerySchema = stopListQuerySchema.extend({
  /** What is written on the item. */
  q: createTextSchema({ min: 1, max: MAX_SEARCH_QUERY_LENGTH }),
});
export type StopLookupQuery = z.infer<typeof stopLookupQuerySchema>;

export const stopLookupResultSchema = z.object({
  /** Unless it is `exact`, the crew must compare the address and the items. */
  matchType: z.enum(['exact', 'last_digits', 'similar']),
  /** Empty when the number is unknown. */
  stops: z.array(stopSchema),
});
export type StopLookupResult = z.infer<typeof stopLookupResultSchema>;
