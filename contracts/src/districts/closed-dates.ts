import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../common/fields.ts';
import { createRowListSchema } from '../common/imports.ts';

const closedDateOrderSchema = z.object({
  id: idSchema,
  reservationNo: z.string(),
  neighborhood: z.string(),
  /** The next put-out date of the neighbourhood. Null if the calendar leaves none. */
  nextDate: calendarDateSchema.nullable(),
});
export type ClosedDateOrder = z.infer<typeof closedDateOrderSchema>;

/** A date from today on, with the paid orders for which the calendar no longer allows it. */
export const closedDateSchema = z.object({
  date: calendarDateSchema,
  orders: createRowListSchema(closedDateOrderSchema),
});
export type ClosedDate = z.infer<typeof closedDateSchema>;

export const moveOrdersRequestSchema = z.object({
  closedDate: calendarDateSchema,
  /** Each order moves to its neighbourhood's first put-out date from this date on. */
  earliestDate: calendarDateSchema.optional(),
});
export type MoveOrdersRequest = z.infer<typeof moveOrdersRequestSchema>;

export const moveOrdersResultSchema = z.object({
  movedCount: z.int(),
  /** The orders that stay, because the calendar has no date for them. */
  remainingCount: z.int(),
});
export type MoveOrdersResult = z.infer<typeof moveOrdersResultSchema>;
