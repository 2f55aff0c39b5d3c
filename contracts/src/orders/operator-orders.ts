import { z } from 'zod';
import {
  calendarDateSchema,
  districtCodeSchema,
  idSchema,
  searchQuerySchema,
} from '../common/fields.ts';
import { ORDER_STATUSES } from './order-rules.ts';
import { orderDetailSchema, orderSchema } from './orders.ts';
import { pageQuerySchema } from '../common/pagination.ts';

export const MAX_BULK_COLLECTION_COUNT = 1000;

/** Null once the resident has requested deletion, and for a role without `read_orders`. */
const residentShape = {
  resident: z.object({ displayName: z.string(), phone: z.string() }).nullable(),
};

export const operatorOrderSchema = orderSchema.extend(residentShape);
export type OperatorOrder = z.infer<typeof operatorOrderSchema>;

export const operatorOrderDetailSchema = orderDetailSchema.extend(residentShape);
export type OperatorOrderDetail = z.infer<typeof operatorOrderDetailSchema>;

export const operatorOrderQuerySchema = pageQuerySchema.extend({
  /** A reservation number or a phone number. */
  q: searchQuerySchema.optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  districtCode: districtCodeSchema.optional(),
  putOutDate: calendarDateSchema.optional(),
});
export type OperatorOrderQuery = z.infer<typeof operatorOrderQuerySchema>;

export const collectionListQuerySchema = z.object({
  districtCode: districtCodeSchema,
  putOutDate: calendarDateSchema,
});
export type CollectionListQuery = z.infer<typeof collectionListQuerySchema>;

export const bulkCollectionRequestSchema = z.object({
  orderIds: z.array(idSchema).min(1).max(MAX_BULK_COLLECTION_COUNT),
});
export type BulkCollectionRequest = z.infer<typeof bulkCollectionRequestSchema>;

/** An order is skipped when it is unknown or fails `canCollectInBulk`. */
export const bulkCollectionResultSchema = z.object({
  collectedCount: z.int(),
  skippedCount: z.int(),
});
export type BulkCollectionResult = z.infer<typeof bulkCollectionResultSchema>;
