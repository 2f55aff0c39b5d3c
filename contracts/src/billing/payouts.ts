import { z } from 'zod';
import { bankAccountSchema } from '../identity/bank-account.ts';
import { idSchema, instantSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { addDuration, DAY_MS } from '../common/seoul-time.ts';

/** How long a partner has for the transfer before the seller can report it as missing. */
const TRANSFER_PERIOD_MS = DAY_MS;

/** `missing` is the seller's report that the money did not arrive, and an operator resolves it. */
export const PAYOUT_STATUSES = ['due', 'transferred', 'missing', 'resolved'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const PAYOUT_RECORD_TYPES = ['sale_listing', 'clothes_pickup'] as const;
export type PayoutRecordType = (typeof PAYOUT_RECORD_TYPES)[number];

/** What a partner owes a seller after collection. Its id is that of the listing or the pickup. */
export const payoutSchema = z.object({
  id: idSchema,
  recordType: z.enum(PAYOUT_RECORD_TYPES),
  amountKrw: z.int(),
  status: z.enum(PAYOUT_STATUSES),
  transferredAt: instantSchema.nullable(),
  reportedAt: instantSchema.nullable(),
  /** The operator's explanation of a resolved report. */
  resolution: z.string().nullable(),
  createdAt: instantSchema,
});
export type Payout = z.infer<typeof payoutSchema>;

/** The seller's unmasked account. It is null until the seller has entered one. */
export const payoutAccountSchema = z.object({ bankAccount: bankAccountSchema.nullable() });
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

export const operatorPayoutSchema = payoutSchema.extend({
  /** Null, like `sellerPhone`, after the seller requested deletion. */
  sellerName: z.string().nullable(),
  sellerPhone: z.string().nullable(),
  partnerId: idSchema,
  partnerName: z.string(),
  partnerPhone: z.string(),
});
export type OperatorPayout = z.infer<typeof operatorPayoutSchema>;

export const operatorPayoutQuerySchema = pageQuerySchema.extend({
  status: z.enum(PAYOUT_STATUSES).optional(),
});
export type OperatorPayoutQuery = z.infer<typeof operatorPayoutQuerySchema>;

/** While this holds, the partner may see the seller's account. */
export function isPayoutOutstanding({ status }: Pick<Payout, 'status'>): boolean {
  return status === 'due' || status === 'missing';
}

export function canReportMissingPayout(
  { status, createdAt }: Pick<Payout, 'status' | 'createdAt'>,
  now: Date,
): boolean {
  if (status === 'due') {
    return now >= addDuration(new Date(createdAt), TRANSFER_PERIOD_MS);
  }
  return status === 'transferred';
}

/** A partner records a transfer once. A report after that stays open until an operator resolves it. */
export function canRecordTransfer({ transferredAt }: Pick<Payout, 'transferredAt'>): boolean {
  return transferredAt === null;
}
