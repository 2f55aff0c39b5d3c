import { z } from 'zod';
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  expectedFieldsSchema,
  idSchema,
  instantSchema,
  reasonRequestSchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { statusChangeSchema, type StatusTransitions } from '../common/status-history.ts';
import { bankAccountSchema, maskedBankAccountSchema } from '../identity/bank-account.ts';
import { MAX_PAYMENT_KRW } from './payments.ts';

export const SETTLEMENT_STATUSES = ['reserved', 'transferred', 'voided', 'reversed'] as const;
export type SettlementStatus = (typeof SETTLEMENT_STATUSES)[number];

/** `reversed` corrects a transfer that the bank returned or that was recorded by mistake. */
export const SETTLEMENT_STATUS_TRANSITIONS: StatusTransitions<SettlementStatus> = {
  reserved: ['transferred', 'voided'],
  transferred: ['reversed'],
  voided: [],
  reversed: [],
};

const amountShape = {
  jobCount: z.int(),
  /** Includes the part of an earlier refund that was carried forward. */
  refundKrw: z.int(),
  /** Negative when the partner owes it, because refunds followed the last transfer. */
  amountKrw: z.int(),
};

/** A partner's ledger entries that are ready for settlement and in no batch. */
export const settlementBalanceSchema = z.object({
  ...amountShape,
  partnerId: idSchema,
  businessName: z.string(),
  businessNo: z.string(),
  phone: z.string(),
  bankAccount: maskedBankAccountSchema.nullable(),
  /** A keyed hash for `expectedFields`, because two accounts can have the same masked form. */
  bankAccountDigest: z.string(),
  /** The partner has deleted their account. */
  isClosed: z.boolean(),
});
export type SettlementBalance = z.infer<typeof settlementBalanceSchema>;

export const payeeBankAccountRequestSchema = bankAccountSchema.extend({
  expectedFields: expectedFieldsSchema,
});
export type PayeeBankAccountRequest = z.infer<typeof payeeBankAccountRequestSchema>;

/** One partner's batch of ledger entries, which one bank transfer settles. */
export const settlementSchema = z.object({
  ...amountShape,
  id: idSchema,
  partnerId: idSchema,
  businessName: z.string(),
  businessNo: z.string(),
  bankAccount: maskedBankAccountSchema.nullable(),
  status: z.enum(SETTLEMENT_STATUSES),
  /** The company pays the negative `amountKrw` in place of the partner. */
  isWriteOff: z.boolean(),
  transferredAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;

/** The status for display. A transferred batch without a positive amount paid the partner nothing. */
export function getSettlementState({
  status,
  amountKrw,
  isWriteOff,
}: Settlement): SettlementStatus | 'repaid' | 'offset' | 'written_off' {
  if (status !== 'transferred' || amountKrw > 0) {
    return status;
  }
  if (isWriteOff) {
    return 'written_off';
  }
  return amountKrw < 0 ? 'repaid' : 'offset';
}

const settlementEntrySchema = z.object({
  id: idSchema,
  jobId: idSchema,
  /** Empty once the customer's account is purged. */
  items: z.string(),
  date: calendarDateSchema,
  amountKrw: z.int(),
  /** The rest of a partly settled debt: positive in the batch that it leaves, negative in the next. */
  isCarriedForward: z.boolean(),
  /** The company returns the deduction of a claim that was approved by mistake. */
  isCompensation: z.boolean(),
});
export type SettlementEntry = z.infer<typeof settlementEntrySchema>;

export type LedgerEntryType = 'job' | 'refund' | 'carriedForward' | 'compensation';

export function getLedgerEntryType({
  amountKrw,
  isCarriedForward,
  isCompensation,
}: Pick<SettlementEntry, 'amountKrw' | 'isCarriedForward' | 'isCompensation'>): LedgerEntryType {
  if (isCompensation) {
    return 'compensation';
  }
  if (isCarriedForward) {
    return 'carriedForward';
  }
  return amountKrw < 0 ? 'refund' : 'job';
}

/** A voided or reversed batch has returned its entries to the balance. */
const detailShape = {
  entries: z.array(settlementEntrySchema),
  history: z.array(statusChangeSchema),
};

export const settlementDetailSchema = settlementSchema.extend(detailShape);
export type SettlementDetail = z.infer<typeof settlementDetailSchema>;

export const settlementLinkSchema = z.object({ exportUrl: z.string() });
export type SettlementLink = z.infer<typeof settlementLinkSchema>;

export const operatorSettlementSchema = settlementSchema.extend({
  exportId: idSchema.nullable(),
  note: z.string(),
});
export type OperatorSettlement = z.infer<typeof operatorSettlementSchema>;

export const operatorSettlementDetailSchema = operatorSettlementSchema.extend(detailShape);
export type OperatorSettlementDetail = z.infer<typeof operatorSettlementDetailSchema>;

export const settlementQuerySchema = pageQuerySchema.extend({
  status: z.enum(SETTLEMENT_STATUSES).optional(),
});
export type SettlementQuery = z.infer<typeof settlementQuerySchema>;

/** Without `partnerId` the export covers every partner. */
export const settlementExportRequestSchema = z.object({ partnerId: idSchema.optional() });
export type SettlementExportRequest = z.infer<typeof settlementExportRequestSchema>;

export const settlementExportSchema = z.object({
  exportId: idSchema,
  batchCount: z.int(),
  amountKrw: z.int(),
  /** The partners who are owed money and have no bank account. */
  skippedCount: z.int(),
});
export type SettlementExport = z.infer<typeof settlementExportSchema>;

/** Without `exportId` the file lists every reserved batch. */
export const transferFileQuerySchema = z.object({ exportId: idSchema.optional() });
export type TransferFileQuery = z.infer<typeof transferFileQuerySchema>;

export const transferRequestSchema = z.object({
  note: createTextSchema({ min: 0, max: 100 }).default(''),
});
export type TransferRequest = z.infer<typeof transferRequestSchema>;

const debtShape = {
  partnerId: idSchema,
  /** All or part of the negative balance, without its sign. */
  amountKrw: createIntegerSchema({ min: 1, max: MAX_PAYMENT_KRW }),
  /** The balance's `amountKrw` that the operator saw, so that no part is recorded twice. */
  previousBalanceKrw: z.int(),
};

export const repaymentRequestSchema = transferRequestSchema.extend(debtShape);
export type RepaymentRequest = z.infer<typeof repaymentRequestSchema>;

export const writeOffRequestSchema = reasonRequestSchema.extend(debtShape);
export type WriteOffRequest = z.infer<typeof writeOffRequestSchema>;
