import { z } from 'zod';
import { MAX_QUOTE_KRW, MAX_QUOTE_NOTE_LENGTH, MIN_QUOTE_KRW } from './carry-out-rules.ts';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { partnerSummarySchema } from '../partners/partners.ts';
import { timeWindowSchema } from '../partners/time-windows.ts';

export const quoteTermsSchema = z.object({
  priceKrw: createIntegerSchema({ min: MIN_QUOTE_KRW, max: MAX_QUOTE_KRW }),
  note: createTextSchema({ min: 0, max: MAX_QUOTE_NOTE_LENGTH }).default(''),
  /** Defaults to the request's `timeWindow`. */
  arrivalWindow: timeWindowSchema.optional(),
  /** The `revision` of the request that the partner read. Defaults to the current one. */
  requestRevision: z.int32().min(0).optional(),
});
export type QuoteTerms = z.infer<typeof quoteTermsSchema>;

export const createQuoteRequestSchema = quoteTermsSchema.extend({ requestId: idSchema });
export type CreateQuoteRequest = z.infer<typeof createQuoteRequestSchema>;

export const quoteQuerySchema = pageQuerySchema.extend({ requestId: idSchema });
export type QuoteQuery = z.infer<typeof quoteQuerySchema>;

export const quoteSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  partnerId: idSchema,
  partner: partnerSummarySchema,
  priceKrw: z.int(),
  note: z.string(),
  arrivalWindow: timeWindowSchema.nullable(),
  threadId: idSchema.nullable(),
  isChosen: z.boolean(),
  /** Blocks the selection after an edit of the request, or the end of `arrivalWindow`. */
  needsConfirmation: z.boolean(),
  createdAt: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;
