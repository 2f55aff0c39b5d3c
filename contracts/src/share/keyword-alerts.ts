import { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema, idSchema, instantSchema } from '../common/fields.ts';
import { normalizeName } from '../search/normalization.ts';
import { FEED_RADII_KM } from './share-rules.ts';

export const MAX_KEYWORD_ALERT_COUNT = 10;
export const MAX_KEYWORD_LENGTH = 20;

/** Text that is compared with posts. Punctuation alone would match nothing. */
export const keywordSchema = createTextSchema({ min: 1, max: MAX_KEYWORD_LENGTH }).refine(
  (text) => text === '' || normalizeName(text) !== '',
  describeIssue('INVALID_CHARACTER', 'must contain a letter or a digit'),
);

export const createKeywordAlertRequestSchema = z.object({
  keyword: keywordSchema,
  addressId: idSchema,
  radiusKm: z.literal(FEED_RADII_KM),
});
export type CreateKeywordAlertRequest = z.infer<typeof createKeywordAlertRequestSchema>;

export const keywordAlertSchema = z.object({
  id: idSchema,
  keyword: z.string(),
  neighborhood: z.string(),
  radiusKm: z.int(),
  createdAt: instantSchema,
});
export type KeywordAlert = z.infer<typeof keywordAlertSchema>;
