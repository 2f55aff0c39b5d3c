import { z } from 'zod';
import { idSchema, instantSchema } from '../common/fields.ts';
import { keywordSchema } from './keyword-alerts.ts';

export const createProhibitedTermRequestSchema = z.object({ term: keywordSchema });
export type CreateProhibitedTermRequest = z.infer<typeof createProhibitedTermRequestSchema>;

export const prohibitedTermSchema = z.object({
  id: idSchema,
  term: z.string(),
  createdAt: instantSchema,
});
export type ProhibitedTerm = z.infer<typeof prohibitedTermSchema>;
