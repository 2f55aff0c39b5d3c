import { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { idSchema, instantSchema, photoIdsSchema } from '../common/fields.ts';
import { HOUR_MS } from '../common/seoul-time.ts';
import { MAX_ORDER_LINE_COUNT } from '../orders/order-rules.ts';
import { collectionFailureSchema, orderLineRequestSchema } from '../orders/orders.ts';
import { stopSchema } from './stops.ts';

/** Counted from the server's receipt of a visit. Afterwards a clerk reopens the order. */
export const VISIT_UNDO_PERIOD_MS = 12 * HOUR_MS;

const lineFailureSchema = collectionFailureSchema
  .extend({
    photoIds: photoIdsSchema.default([]),
    /** The fee item that the crew found in place of the line. */
    correctItem: orderLineRequestSchema.omit({ photoIds: true }).optional(),
  })
  .refine(({ reason, correctItem }) => !correctItem || reason === 'wrong_size', {
    ...describeIssue('INVALID_VALUE', 'requires the reason wrong_size'),
    path: ['correctItem'],
  });
export type LineFailure = z.infer<typeof lineFailureSchema>;

/** `feeItemId` and `qty` are what the crew saw, because the order can change before a result arrives. */
const lineResultSchema = orderLineRequestSchema.pick({ feeItemId: true, qty: true }).extend({
  lineId: idSchema,
  /** Null when the line was collected. */
  failure: lineFailureSchema.nullable(),
});
export type LineResult = z.infer<typeof lineResultSchema>;

export const visitRequestSchema = z.object({
  /** Generated on the crew's phone. A repeat with the same `id` records nothing. */
  id: idSchema,
  /** Defaults to now. */
  visitedAt: instantSchema.optional(),
  results: z
    .array(lineResultSchema)
    .min(1)
    .max(MAX_ORDER_LINE_COUNT)
    .refine(
      (results) => new Set(results.map((result) => result.lineId)).size === results.length,
      describeIssue('INVALID_VALUE', 'must name each lineId once'),
    ),
});
export type VisitRequest = z.infer<typeof visitRequestSchema>;

export const undoVisitRequestSchema = z.object({ visitId: idSchema });
export type UndoVisitRequest = z.infer<typeof undoVisitRequestSchema>;

export const VISIT_OUTCOMES = [
  'recorded',
  // The order changed before a result arrived, and that result no longer applies.
  'outdated',
  // The crew collected something that was refunded.
  'discrepancy',
] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

export const visitResultSchema = z.object({ outcome: z.enum(VISIT_OUTCOMES), stop: stopSchema });
export type VisitResult = z.infer<typeof visitResultSchema>;
