import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../common/fields.ts';
import { PARTNER_KINDS } from './partner-rules.ts';

export const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 300;

export const createReviewRequestSchema = z.object({
  rating: createIntegerSchema({ min: 1, max: MAX_RATING }),
  text: createTextSchema({ min: 0, max: MAX_REVIEW_LENGTH }).default(''),
});
export type CreateReviewRequest = z.infer<typeof createReviewRequestSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  kind: z.enum(PARTNER_KINDS),
  rating: z.int(),
  text: z.string(),
  authorName: z.string().nullable(),
  /** A removed review has no text and no effect on the rating. Only its two parties receive it. */
  isRemoved: z.boolean(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;
