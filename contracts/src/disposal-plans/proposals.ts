import { z } from 'zod';
import { calendarDateSchema, createTextSchema, idSchema } from '../common/fields.ts';
import { MAX_ITEM_LIST_LENGTH } from './item-list.ts';
import { MAX_PLAN_ITEM_COUNT, PLAN_OPTION_TYPES } from './plan-rules.ts';

export const itemListQuerySchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_ITEM_LIST_LENGTH }),
});
export type ItemListQuery = z.infer<typeof itemListQuerySchema>;

export const namedEntrySchema = z.object({
  entryId: idSchema,
  name: z.string(),
  englishName: z.string().nullable(),
});
export type NamedEntry = z.infer<typeof namedEntrySchema>;

export const itemMatchSchema = z.object({
  /** As typed, without its count. */
  name: z.string(),
  qty: z.int(),
  entry: namedEntrySchema.nullable(),
  /** The user must confirm `entry`. */
  isPartialMatch: z.boolean(),
});
export type ItemMatch = z.infer<typeof itemMatchSchema>;

export const planProposalQuerySchema = z.object({
  addressId: idSchema,
  deadlineDate: calendarDateSchema,
  /** Separated by commas. */
  entryIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(MAX_PLAN_ITEM_COUNT)),
});
export type PlanProposalQuery = z.infer<typeof planProposalQuerySchema>;

const entryProposalSchema = z.object({
  entryId: idSchema,
  /** The options that the district has and that fit before the deadline. The best is first. */
  optionTypes: z.array(z.enum(PLAN_OPTION_TYPES)),
  /** Null unless the item is an appliance. `e_waste` applies only if `isEWasteVisitPossible`. */
  eWasteMinItemCount: z.int().nullable(),
  clothesRatePerKg: z.int().nullable(),
  feeItemIds: z.array(idSchema),
  relatedFeeItemIds: z.array(idSchema),
});
export type EntryProposal = z.infer<typeof entryProposalSchema>;

export const planProposalSchema = z.object({
  addressId: idSchema,
  deadlineDate: calendarDateSchema,
  stickerStatus: z.enum(['available', 'table_missing', 'sale_closed', 'no_put_out_date']),
  /** Null unless `stickerStatus` is `available`. */
  putOutDate: calendarDateSchema.nullable(),
  /** The district's first date on offer, which can be after the deadline. */
  nextPutOutDate: calendarDateSchema.nullable(),
  /** Leaves out an id that the dictionary does not have. */
  entries: z.array(entryProposalSchema),
});
export type PlanProposal = z.infer<typeof planProposalSchema>;
