import { z } from 'zod';
import { idSchema, instantSchema } from '../common/fields.ts';

// A trade is a sale listing or a clothes pickup: a partner collects goods and pays their seller.

/** What the seller and the assigned partner share about the partner's visit. */
export const visitSchema = z.object({
  /** Null unless a partner's visit is awaited. */
  pickupDeadlineAt: instantSchema.nullable(),
  /** `pickupDeadlineAt` has passed. */
  isMissed: z.boolean(),
  /** The chat between the seller and the assigned partner. */
  threadId: idSchema.nullable(),
});
export type Visit = z.infer<typeof visitSchema>;

/** What an operator sees of the parties. The seller's fields are null after a deletion request. */
export const tradePartiesSchema = z.object({
  sellerName: z.string().nullable(),
  sellerPhone: z.string().nullable(),
  partnerName: z.string().nullable(),
});
export type TradeParties = z.infer<typeof tradePartiesSchema>;
