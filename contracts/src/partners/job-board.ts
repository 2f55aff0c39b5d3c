import { z } from 'zod';
import {
  calendarDateSchema,
  districtCodeSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { PARTNER_KINDS, type PartnerKind } from './partner-rules.ts';
import { photoSchema } from '../common/photos.ts';
import type { RecordType } from '../common/records.ts';
import { customerContactSchema } from './partners.ts';
import { timeWindowSchema } from './time-windows.ts';

export const JOB_RECORD_TYPES = {
  carry_out: 'carry_out_job',
  purchase: 'sale_job',
  clothes: 'clothes_job',
} as const satisfies Record<PartnerKind, RecordType>;

export const jobSummarySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('carry_out'),
    items: z.string(),
    floor: z.int(),
    hasLift: z.boolean(),
    needsDismantling: z.boolean(),
    needsLadderTruck: z.boolean(),
  }),
  z.object({
    kind: z.literal('purchase'),
    category: z.string(),
    brand: z.string(),
    ageYears: z.int().nullable(),
    condition: z.string().nullable(),
    qty: z.int().optional(),
  }),
  z.object({ kind: z.literal('clothes'), bags: z.int(), estKg: z.number() }),
]);
export type JobSummary = z.infer<typeof jobSummarySchema>;

/** A row of the board or of a partner's assignments. It never holds the address or another partner's price. */
export const jobSchema = z.object({
  id: idSchema,
  kind: z.enum(PARTNER_KINDS),
  status: z.string(),
  summary: jobSummarySchema,
  date: calendarDateSchema.nullable(),
  timeWindow: timeWindowSchema.nullable(),
  isSameDay: z.boolean(),
  districtName: z.string(),
  neighborhood: z.string(),
  photo: photoSchema.nullable(),
  /** The reader's own offer, or the agreed amount. */
  amountKrw: z.int().nullable(),
  closesAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Job = z.infer<typeof jobSchema>;

export const jobBoardQuerySchema = pageQuerySchema.extend({
  kind: z.enum(PARTNER_KINDS).optional(),
  districtCode: districtCodeSchema.optional(),
  isSameDay: z.stringbool().optional(),
  /** Leaves out the jobs on which the partner has a quote or a bid. */
  excludeOffered: z.stringbool().optional(),
});
export type JobBoardQuery = z.infer<typeof jobBoardQuerySchema>;

export const ASSIGNMENT_STATES = ['active', 'offered', 'finished'] as const;
export type AssignmentState = (typeof ASSIGNMENT_STATES)[number];

export const assignmentsQuerySchema = pageQuerySchema.extend({
  state: z.enum(ASSIGNMENT_STATES).default('active'),
});
export type AssignmentsQuery = z.infer<typeof assignmentsQuerySchema>;

/** An assignment that awaits the partner's visit today. */
export const partnerStopSchema = jobSchema
  .pick({ id: true, kind: true, status: true, summary: true, timeWindow: true })
  .extend({
    customer: customerContactSchema,
    threadId: idSchema.nullable(),
    /** For a carry-out: the numbers of the customer's sticker orders for this address and date. */
    reservationNos: z.array(z.string()),
  });
export type PartnerStop = z.infer<typeof partnerStopSchema>;

/**
 * `pending` awaits the customer, `disputed` an operator's decision, and `ready` the transfer.
 * `paid_out` is money that the partner paid.
 */
const EARNING_STATUSES = ['pending', 'disputed', 'ready', 'settled', 'paid_out'] as const;
export type EarningStatus = (typeof EARNING_STATUSES)[number];

/** An assignment can have several rows: a refund has a negative `amountKrw`. */
export const earningSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  kind: z.enum(PARTNER_KINDS),
  summary: jobSummarySchema,
  date: calendarDateSchema,
  amountKrw: z.int(),
  /** One of the two rows that move the rest of a partly settled debt to the next settlement. */
  isCarriedForward: z.boolean(),
  /** The company returns the deduction of a claim that was approved by mistake. */
  isCompensation: z.boolean(),
  status: z.enum(EARNING_STATUSES),
});
export type Earning = z.infer<typeof earningSchema>;

export const earningsPeriodSchema = z.object({
  /** Defaults to the current month. */
  month: monthSchema.optional(),
});
export type EarningsPeriod = z.infer<typeof earningsPeriodSchema>;

export const earningsQuerySchema = pageQuerySchema.extend(earningsPeriodSchema.shape);
export type EarningsQuery = z.infer<typeof earningsQuerySchema>;

export const earningTotalsSchema = z.object({
  /** The assignments that were completed in the month. */
  jobCount: z.int(),
  /** The refunds of the month, as a positive sum. The amounts by status are net of them. */
  refundKrw: z.int(),
  pendingKrw: z.int(),
  disputedKrw: z.int(),
  readyKrw: z.int(),
  settledKrw: z.int(),
  paidOutKrw: z.int(),
});
export type EarningTotals = z.infer<typeof earningTotalsSchema>;
