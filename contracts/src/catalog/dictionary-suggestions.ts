import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_SEARCH_QUERY_LENGTH,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import type { StatusTransitions } from '../common/status-history.ts';

export const MAX_SUGGESTION_NOTE_LENGTH = 300;
export const MAX_DAILY_SUGGESTION_COUNT = 20;

export const SUGGESTION_STATUSES = ['pending', 'accepted', 'dismissed'] as const;
export type SuggestionStatus = (typeof SUGGESTION_STATUSES)[number];

export const SUGGESTION_STATUS_TRANSITIONS: StatusTransitions<SuggestionStatus> = {
  pending: ['accepted', 'dismissed'],
  accepted: [],
  dismissed: [],
};

export const createSuggestionRequestSchema = z.object({
  name: createTextSchema({ min: 1, max: MAX_SEARCH_QUERY_LENGTH }),
  note: createTextSchema({ min: 0, max: MAX_SUGGESTION_NOTE_LENGTH }).default(''),
});
export type CreateSuggestionRequest = z.infer<typeof createSuggestionRequestSchema>;

/** The operator first adds the entry, or an alias to an existing one, and then names it here. */
export const acceptSuggestionRequestSchema = z.object({ entryId: idSchema });
export type AcceptSuggestionRequest = z.infer<typeof acceptSuggestionRequestSchema>;

export const suggestionQuerySchema = pageQuerySchema.extend({
  status: z.enum(SUGGESTION_STATUSES).optional(),
});
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

export const suggestionSchema = z.object({
  id: idSchema,
  name: z.string(),
  note: z.string(),
  status: z.enum(SUGGESTION_STATUSES),
  entryId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;
