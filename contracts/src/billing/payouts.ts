import { z } from 'zod';
import type { RecordType } from '../common/records.ts';
import type { StatusTransitions } from '../common/status-history.ts';
import { bankAccountSchema, maskedBankAccountSchema } from '../identity/bank-account.ts';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  reasonRequestSchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { DAY_MS } from '../common/seoul-time.ts';

/** How long a partner has for the transfer before the seller can report it as missing. */
export const TRANSFER_PERIOD_MS = DAY_MS;

/**
 * `missing` is the seller's report that the money did not arrive. `resolved` is an operator's
 * confirmation that it did, and `written_off` their decision that it never will.
 */
export const PAYOUT_STATUSES = [
  'due',
  'transferred',
  'missing',
  'resolved',
  'written_off',
] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const PAYOUT_STATUS_TRANSITIONS: StatusTransitions<PayoutStatus> = {
  // `due` repeats when an operator extends `dueAt`.
  due: ['transferred', 'missing', 'due', 'resolved', 'written_off'],
  transferred: ['missing'],
  missing: ['transferred', 'due', 'resolved', 'written_off'],
  // An operator reverses a wrong decision.
  resolved: ['due'],
  written_off: ['due'],
};

export const OUTSTANDING_PAYOUT_STATUSES: PayoutStatus[] = ['due', 'missing'];

export const PAYOUT_RECORD_TYPES = ['sale_listing', 'clothes_pickup'] as const;
export type PayoutRecordType = (typeof PAYOUT_RECORD_TYPES)[number];

/** The type under which the partner opens the seller's record. */
export const PARTNER_RECORD_TYPES: Record<PayoutRecordType, RecordType> = {
  sale_listing: 'sale_job',
  clothes_pickup: 'clothes_job',
};

/** What a partner owes a seller after collection. Its id is that of the listing or the pickup. */
export const payoutSchema = z.object({
  id: idSchema,
  recordType: z.enum(PAYOUT_RECORD_TYPES),
  amountKrw: z.int(),
  status: z.enum(PAYOUT_STATUSES),
  /** The deadline of the transfer. */
  dueAt: instantSchema,
  transferredAt: instantSchema.nullable(),
  reportedAt: instantSchema.nullable(),
  /** The operator's explanation of their latest decision. */
  resolution: z.string().nullable(),
  createdAt: instantSchema,
});
export type Payout = z.infer<typeof payoutSchema>;

/** The seller's unmasked account. It is null until the seller has entered one. */
export const payoutAccountSchema = z.object({ bankAccount: bankAccountSchema.nullable() });
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

export const payeeSchema = z.object({
  name: z.string(),
  phone: z.string(),
  bankAccount: bankAccountSchema.nullable(),
});
export type Payee = z.infer<typeof payeeSchema>;

export const debtorSchema = z.object({
  businessName: z.string(),
  businessNo: z.string(),
  businessAddress: z.string(),
  representativeName: z.string(),
  phone: z.string(),
});
export type Debtor = z.infer<typeof debtorSchema>;

/** A party's name and phone are null once they requested deletion and the payout is settled. */
export const operatorPayoutSchema = payoutSchema.extend({
  sellerName: z.string().nullable(),
  sellerPhone: z.string().nullable(),
  isSellerDeleted: z.boolean(),
  /** The partner recorded a transfer to a deleted seller, who cannot report it as missing. */
  isTransferUnconfirmed: z.boolean(),
  partnerId: idSchema,
  partnerName: z.string().nullable(),
  partnerPhone: z.string().nullable(),
  isPartnerDeleted: z.boolean(),
});
export type OperatorPayout = z.infer<typeof operatorPayoutSchema>;

/** Adds what is needed to settle a payout outside the app. Both are null once it is settled. */
export const operatorPayoutDetailSchema = operatorPayoutSchema.extend({
  /** Masked, unless the partner requested deletion and so cannot read it in the app. */
  bankAccount: maskedBankAccountSchema.nullable(),
  debtor: debtorSchema.nullable(),
});
export type OperatorPayoutDetail = z.infer<typeof operatorPayoutDetailSchema>;

export const operatorPayoutQuerySchema = pageQuerySchema.extend({
  /** `overdue` selects the `due` payouts whose `dueAt` has passed. `missing` includes unconfirmed transfers. */
  status: z.enum([...PAYOUT_STATUSES, 'overdue']).optional(),
});
export type OperatorPayoutQuery = z.infer<typeof operatorPayoutQuerySchema>;

export const resolvePayoutRequestSchema = reasonRequestSchema.extend({
  outcome: z.enum(['paid', 'still_due', 'written_off']),
  /** For `still_due`, the last day on which the partner may pay. Defaults to today. */
  dueDate: calendarDateSchema.optional(),
});
export type ResolvePayoutRequest = z.infer<typeof resolvePayoutRequestSchema>;

/** While this holds, the partner may see the seller's account. */
export function isPayoutOutstanding({ status }: Pick<Payout, 'status'>): boolean {
  return OUTSTANDING_PAYOUT_STATUSES.includes(status);
}

/** While this holds, an operator can decide the payout, and a deleted party's details are retained. */
export function isPayoutUnsettled(
  payout: Pick<OperatorPayout, 'status' | 'isTransferUnconfirmed'>,
): boolean {
  return isPayoutOutstanding(payout) || payout.isTransferUnconfirmed;
}

export function canReportMissingPayout(
  { status, dueAt }: Pick<Payout, 'status' | 'dueAt'>,
  now: Date,
): boolean {
  return status === 'due' ? now >= new Date(dueAt) : status === 'transferred';
}

/** A partner records a transfer once. A report after that stays open until an operator resolves it. */
export function canRecordTransfer(payout: Pick<Payout, 'status' | 'transferredAt'>): boolean {
  return isPayoutOutstanding(payout) && payout.transferredAt === null;
}

/** After the seller's report, only an operator may change the amount. */
export function canPartnerCorrectAmount(payout: Payout): boolean {
  return canRecordTransfer(payout) && payout.reportedAt === null;
}
