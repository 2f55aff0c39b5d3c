import { z } from 'zod';
import { recordLinkSchema } from '../aggregation/record-links.ts';
import {
  createTextSchema,
  districtCodeSchema,
  idSchema,
  instantSchema,
  MAX_SEARCH_QUERY_LENGTH,
} from '../common/fields.ts';

export const MAX_SEARCH_RESULT_COUNT = 50;

export const operatorSearchQuerySchema = z.object({
  q: createTextSchema({ min: 1, max: MAX_SEARCH_QUERY_LENGTH }),
});
export type OperatorSearchQuery = z.infer<typeof operatorSearchQuerySchema>;

const userMatchSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** Empty for an account that is detached from its number. */
  phone: z.string(),
  formerPhone: z.string().nullable(),
  businessName: z.string().nullable(),
  /** Of the newest address. It distinguishes users who have the same name. */
  districtCode: districtCodeSchema.nullable(),
  lastActiveAt: instantSchema,
});
export type UserMatch = z.infer<typeof userMatchSchema>;

const recordMatchSchema = z.object({
  record: recordLinkSchema,
  userId: idSchema,
  /** Null once the user has requested deletion. */
  displayName: z.string().nullable(),
  districtCode: districtCodeSchema,
  createdAt: instantSchema,
});
export type RecordMatch = z.infer<typeof recordMatchSchema>;

export const operatorSearchResultSchema = z.object({
  users: z.array(userMatchSchema),
  records: z.array(recordMatchSchema),
  /** True when either list has more matches than `MAX_SEARCH_RESULT_COUNT`. */
  isTruncated: z.boolean(),
});
export type OperatorSearchResult = z.infer<typeof operatorSearchResultSchema>;
