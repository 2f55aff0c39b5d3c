import { z } from 'zod';
import { exportQuerySchema } from '../common/exports.ts';
import { calendarDateSchema, districtCodeSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { collectionListQuerySchema } from '../orders/operator-orders.ts';
import { OVERDUE_ANSWERS } from '../orders/orders.ts';

export const collectionDateQuerySchema = z.object({ putOutDate: calendarDateSchema });
export type CollectionDateQuery = z.infer<typeof collectionDateQuerySchema>;

/** One district's orders on a put-out date, without the cancelled ones. */
export const collectionListSummarySchema = z.object({
  districtCode: districtCodeSchema,
  orderCount: z.int(),
  uncollectedCount: z.int(),
});
export type CollectionListSummary = z.infer<typeof collectionListSummarySchema>;

export const collectionExportQuerySchema = collectionListQuerySchema.extend(
  exportQuerySchema.shape,
);
export type CollectionExportQuery = z.infer<typeof collectionExportQuerySchema>;

export const OVERDUE_FILTERS = [...OVERDUE_ANSWERS, 'unanswered'] as const;

export const overdueOrderQuerySchema = pageQuerySchema.extend({
  answer: z.enum(OVERDUE_FILTERS).optional(),
  districtCode: districtCodeSchema.optional(),
});
export type OverdueOrderQuery = z.infer<typeof overdueOrderQuerySchema>;
