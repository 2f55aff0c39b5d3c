import { z } from 'zod';
import { idSchema, monthSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';

/**
 * Only `unexplained` is an error. `other_month` is offset by a movement of the record in another
 * month. After `retention_ended`, the record's payments or ledger entries may have been deleted.
 */
export const DIFFERENCE_CAUSES = [
  'unexplained',
  'job_not_completed',
  'refund_pending',
  'other_month',
  'adjustment',
  'retention_ended',
] as const;
export type DifferenceCause = (typeof DIFFERENCE_CAUSES)[number];

export const differenceCauseSchema = z.enum(DIFFERENCE_CAUSES);

const causeTotalSchema = z.object({
  cause: differenceCauseSchema,
  recordCount: z.int(),
  differenceKrw: z.int(),
});
export type CauseTotal = z.infer<typeof causeTotalSchema>;

export const reconciliationSchema = z.object({
  chargedKrw: z.int(),
  refundedKrw: z.int(),
  districtOwedKrw: z.int(),
  /** The part of `districtOwedKrw` that has been remitted to date. */
  districtPaidKrw: z.int(),
  partnerOwedKrw: z.int(),
  /** The part of `partnerOwedKrw` that has been transferred to date. */
  partnerPaidKrw: z.int(),
  /** Charges less refunds, less both owed amounts. It equals the sum of `causes`. */
  differenceKrw: z.int(),
  causes: z.array(causeTotalSchema),
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;

export const differenceQuerySchema = pageQuerySchema.extend({
  month: monthSchema,
  cause: differenceCauseSchema.optional(),
});
export type DifferenceQuery = z.infer<typeof differenceQuerySchema>;

/** A record whose charges less refunds in the month differ from what it added to the amounts owed. */
export const differenceSchema = z.object({
  id: idSchema,
  recordType: z.enum(['order', 'carry_out', 'settlement']),
  reservationNo: z.string().nullable(),
  receivedKrw: z.int(),
  owedKrw: z.int(),
  cause: differenceCauseSchema,
});
export type Difference = z.infer<typeof differenceSchema>;
