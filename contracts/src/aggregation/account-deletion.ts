import { z } from 'zod';
import { idSchema, instantSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { ACTIVITY_RECORD_TYPES } from '../common/records.ts';
import { DAY_MS } from '../common/seoul-time.ts';

/**
 * The delay leaves time to transfer money that the user is owed. The two days that remain of the
 * promised 30 leave time to repair a purge that fails.
 */
export const PURGE_DELAY_MS = 28 * DAY_MS;

/** Money that moves by bank transfer, which a deletion request does not settle. */
const outstandingAmountsSchema = z.object({
  /** Payouts and carry-out earnings that the user has not received. */
  receivableKrw: z.int(),
  /** Payouts that the user, as a partner, has not transferred, and a negative settlement balance. */
  payableKrw: z.int(),
});
export type OutstandingAmounts = z.infer<typeof outstandingAmountsSchema>;

const openRecordCountSchema = z.object({
  recordType: z.enum([
    ...ACTIVITY_RECORD_TYPES,
    'partner',
    'donation_receipt',
    'started_carry_out',
  ]),
  count: z.int(),
});
export type OpenRecordCount = z.infer<typeof openRecordCountSchema>;

export const deletionSummarySchema = outstandingAmountsSchema.extend({
  /** What the request cancels, except `started_carry_out`, which continues. Zero counts are left out. */
  openRecords: z.array(openRecordCountSchema),
  refundKrw: z.int(),
});
export type DeletionSummary = z.infer<typeof deletionSummarySchema>;

export const personalDataExportSchema = z.object({
  exportedAt: instantSchema,
  sections: z.record(z.string(), z.unknown()),
});
export type PersonalDataExport = z.infer<typeof personalDataExportSchema>;

/** Without `language`, the public page follows `Accept-Language`. */
export const deletionPageQuerySchema = z.object({ language: z.enum(['ko', 'en']).optional() });
export type DeletionPageQuery = z.infer<typeof deletionPageQuerySchema>;

/** `detached` is the automatic request for an account that has had no phone number for a year. */
export const DELETION_SOURCES = ['app', 'web', 'detached'] as const;
export type DeletionSource = (typeof DELETION_SOURCES)[number];

/** A `failed` purge is retried every hour. */
export const DELETION_STATUSES = ['pending', 'failed', 'purged'] as const;
export type DeletionStatus = (typeof DELETION_STATUSES)[number];

export const deletionRequestQuerySchema = pageQuerySchema.extend({
  status: z.enum(DELETION_STATUSES).optional(),
});
export type DeletionRequestQuery = z.infer<typeof deletionRequestQuerySchema>;

export const deletionRequestSchema = outstandingAmountsSchema.extend({
  /** The id of the user. */
  id: idSchema,
  /** Null once purged, like `phone`. */
  displayName: z.string().nullable(),
  phone: z.string().nullable(),
  source: z.enum(DELETION_SOURCES),
  status: z.enum(DELETION_STATUSES),
  createdAt: instantSchema,
  purgeDueAt: instantSchema,
  purgedAt: instantSchema.nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
