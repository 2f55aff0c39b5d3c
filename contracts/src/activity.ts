import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';
import { ACTIVITY_RECORD_TYPES } from './records.ts';

export const activityQuerySchema = pageQuerySchema.extend({
  state: z.enum(['active', 'finished']).optional(),
  recordType: z.enum(ACTIVITY_RECORD_TYPES).optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

export const activityItemSchema = z.object({
  id: idSchema,
  recordType: z.enum(ACTIVITY_RECORD_TYPES),
  status: z.string(),
  isActive: z.boolean(),
  /**
   * Display text, except that a sale listing gives its category, a donation its kind,
   * and a clothes pickup an empty string.
   */
  title: z.string(),
  /** The lines of an order, the bags of a clothes pickup or the boxes of a donation. */
  itemCount: z.int().nullable(),
  date: calendarDateSchema.nullable(),
  amountKrw: z.int().nullable(),
  createdAt: instantSchema,
});
export type ActivityItem = z.infer<typeof activityItemSchema>;
