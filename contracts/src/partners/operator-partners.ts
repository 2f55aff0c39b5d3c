import { z } from 'zod';
import { calendarDateSchema, expectedFieldsSchema, searchQuerySchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { PARTNER_STATUSES } from './partner-rules.ts';
import {
  type Partner,
  partnerDocumentSchema,
  partnerSchema,
  partnerVerificationSchema,
} from './partners.ts';
import { statusChangeSchema } from '../common/status-history.ts';

export const operatorPartnerQuerySchema = pageQuerySchema.extend({
  /** `pending` includes the partners with a pending change. */
  status: z.enum(PARTNER_STATUSES).optional(),
  /** Part of a business name, or a whole business number. */
  q: searchQuerySchema.optional(),
});
export type OperatorPartnerQuery = z.infer<typeof operatorPartnerQuerySchema>;

export const operatorPartnerDetailSchema = partnerSchema.extend({
  phone: z.string(),
  /** Erased together with the documents. */
  birthDate: calendarDateSchema.nullable(),
  documents: z.array(partnerDocumentSchema),
  history: z.array(statusChangeSchema),
});
export type OperatorPartnerDetail = z.infer<typeof operatorPartnerDetailSchema>;

/** A check that is left out keeps its result. `recordCheckDate` accompanies `record` and defaults to today. */
export const recordChecksRequestSchema = partnerVerificationSchema
  .extend({ recordCheckDate: calendarDateSchema, expectedFields: expectedFieldsSchema })
  .partial();
export type RecordChecksRequest = z.infer<typeof recordChecksRequestSchema>;

/**
 * The `expectedFields` of a `RecordChecksRequest`. `record` is null until a result is recorded, so
 * that a failed check differs from a missing one.
 */
export function getCheckFields({
  verification,
  recordCheckDate,
}: Pick<Partner, 'verification' | 'recordCheckDate'>): Record<string, unknown> {
  return { ...verification, record: recordCheckDate ? verification.record : null, recordCheckDate };
}
