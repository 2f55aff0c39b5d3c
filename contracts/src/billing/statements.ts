import { z } from 'zod';
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  districtCodeSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { getSeoulDate } from '../common/seoul-time.ts';
import { MAX_PAYMENT_KRW } from './payments.ts';

/** Returns the month (`YYYY-MM`) in Seoul at `instant`. */
export function getStatementMonth(instant: Date): string {
  return getSeoulDate(instant).slice(0, 7);
}

export const monthQuerySchema = z.object({ month: monthSchema });
export type MonthQuery = z.infer<typeof monthQuerySchema>;

export const statementEntryQuerySchema = pageQuerySchema.extend(monthQuerySchema.shape);
export type StatementEntryQuery = z.infer<typeof statementEntryQuerySchema>;

/** An `adjustment` is owed to the district without a payment behind it. */
const STATEMENT_ENTRY_TYPES = [
  'charge',
  'top_up',
  'cancellation',
  'reduction',
  'adjustment',
] as const;
export type StatementEntryType = (typeof STATEMENT_ENTRY_TYPES)[number];

export const statementEntrySchema = z.object({
  id: idSchema,
  orderId: idSchema,
  reservationNo: z.string(),
  type: z.enum(STATEMENT_ENTRY_TYPES),
  /** Negative for a refund. */
  amountKrw: z.int(),
  occurredAt: instantSchema,
});
export type StatementEntry = z.infer<typeof statementEntrySchema>;

/** The sums of one district's statement, by the day on which the money moved. */
export const districtTotalSchema = z.object({
  districtCode: districtCodeSchema,
  /** The orders that were paid in the month. */
  orderCount: z.int(),
  chargedKrw: z.int(),
  refundedKrw: z.int(),
  adjustedKrw: z.int(),
  /** Negative when the month is a credit. */
  owedKrw: z.int(),
  remittedKrw: z.int(),
});
export type DistrictTotal = z.infer<typeof districtTotalSchema>;

export const remittanceSchema = z.object({
  id: idSchema,
  /** Negative for a credit that the district repaid, or that was deducted from another transfer. */
  amountKrw: z.int(),
  date: calendarDateSchema,
  note: z.string(),
  /** A remittance with a reason is void and counts in no sum. */
  voidReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type Remittance = z.infer<typeof remittanceSchema>;

export const statementSchema = districtTotalSchema.extend({
  month: monthSchema,
  /** The month has ended, and its entries never change. */
  isClosed: z.boolean(),
  remittances: z.array(remittanceSchema),
});
export type Statement = z.infer<typeof statementSchema>;

export const createRemittanceRequestSchema = z.object({
  districtCode: districtCodeSchema,
  month: monthSchema,
  /** Without a sign. It takes the sign of the statement's `owedKrw`. */
  amountKrw: createIntegerSchema({ min: 1, max: MAX_PAYMENT_KRW }),
  /** The statement's `remittedKrw` that the operator saw, so that two cannot record one transfer. */
  previousRemittedKrw: z.int(),
  date: calendarDateSchema,
  note: createTextSchema({ min: 0, max: 100 }).default(''),
});
export type CreateRemittanceRequest = z.infer<typeof createRemittanceRequestSchema>;
