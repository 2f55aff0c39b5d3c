import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { charitySchema } from '../common/settings.ts';
import {
  calculateValuationTotal,
  DONATION_KINDS,
  DONATION_STATUSES,
  MAX_BOX_COUNT,
  MAX_DONOR_NAME_LENGTH,
  MAX_VALUATION_KRW,
  MAX_VALUATION_LINE_COUNT,
} from './donation-rules.ts';
import { describeIssue } from '../common/errors.ts';
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { createReceiptTextSchema } from './receipt-text.ts';
import { statusChangeSchema } from '../common/status-history.ts';

/** The legal name that the receipt shows. */
export const donorNameSchema = createReceiptTextSchema(MAX_DONOR_NAME_LENGTH);

export const createDonationRequestSchema = z.object({
  addressId: idSchema,
  kind: z.enum(DONATION_KINDS),
  boxes: createIntegerSchema({ min: 1, max: MAX_BOX_COUNT }),
  pickupDate: calendarDateSchema,
  isReceiptRequested: z.boolean(),
  /** Defaults to the display name. */
  donorName: donorNameSchema.optional(),
});
export type CreateDonationRequest = z.infer<typeof createDonationRequestSchema>;

/** Requests a receipt, or corrects the name on a receipt that is not issued yet. */
export const receiptRequestSchema = z.object({ donorName: donorNameSchema });
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;

const valuationLineSchema = z.object({
  itemName: z.string(),
  qty: z.int(),
  unitPriceKrw: z.int(),
});
export type ValuationLine = z.infer<typeof valuationLineSchema>;

export const donationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  addressId: idSchema,
  address: addressSnapshotSchema,
  kind: z.enum(DONATION_KINDS),
  boxes: z.int(),
  pickupDate: calendarDateSchema,
  isReceiptRequested: z.boolean(),
  status: z.enum(DONATION_STATUSES),
  /** The date of the donation on the receipt. Its year is the tax year. */
  collectedDate: calendarDateSchema.nullable(),
  /** The charity's valuation. It is empty until a receipt is issued, and outlasts a voided one. */
  items: z.array(valuationLineSchema),
  amountKrw: z.int().nullable(),
  receiptNo: z.string().nullable(),
  /** A signed path on the API's origin that expires after five minutes. */
  receiptUrl: z.string().nullable(),
  createdAt: instantSchema,
});
export type Donation = z.infer<typeof donationSchema>;

export const donationDetailSchema = donationSchema.extend({ history: z.array(statusChangeSchema) });
export type DonationDetail = z.infer<typeof donationDetailSchema>;

/** It is not a field of the donation, because the phone stores donations unencrypted. */
export const receiptNameSchema = z.object({ donorName: z.string() });
export type ReceiptName = z.infer<typeof receiptNameSchema>;

export const receiptLinkSchema = z.object({ receiptUrl: z.string() });
export type ReceiptLink = z.infer<typeof receiptLinkSchema>;

export const donationYearTotalSchema = z.object({
  year: z.int(),
  receiptCount: z.int(),
  amountKrw: z.int(),
});
export type DonationYearTotal = z.infer<typeof donationYearTotalSchema>;

/** An operator opens a receipt through an audited route, so this has no `receiptUrl`. */
export const operatorDonationSchema = donationSchema.omit({ receiptUrl: true }).extend({
  /** The legal name if the donor gave one, or else the display name. Null after a deletion request. */
  donorName: z.string().nullable(),
  donorPhone: z.string().nullable(),
  hasTaxId: z.boolean(),
});
export type OperatorDonation = z.infer<typeof operatorDonationSchema>;

export const operatorDonationDetailSchema = operatorDonationSchema.extend({
  history: z.array(statusChangeSchema),
});
export type OperatorDonationDetail = z.infer<typeof operatorDonationDetailSchema>;

/** `awaiting_valuation` selects the collected donations whose donor requested a receipt. */
export const DONATION_FILTERS = [...DONATION_STATUSES, 'awaiting_valuation'] as const;

export const operatorDonationQuerySchema = pageQuerySchema.extend({
  status: z.enum(DONATION_FILTERS).optional(),
  userId: idSchema.optional(),
});
export type OperatorDonationQuery = z.infer<typeof operatorDonationQuerySchema>;

export const collectDonationRequestSchema = z.object({
  /** Defaults to today. A collection of December 31 that is recorded in January needs it. */
  collectedDate: calendarDateSchema.optional(),
});
export type CollectDonationRequest = z.infer<typeof collectDonationRequestSchema>;

export const issueReceiptRequestSchema = z.object({
  items: z
    .array(
      z.object({
        itemName: createReceiptTextSchema(40),
        qty: createIntegerSchema({ min: 1, max: 9999 }),
        unitPriceKrw: createIntegerSchema({ min: 1, max: 10_000_000 }),
      }),
    )
    .min(1)
    .max(MAX_VALUATION_LINE_COUNT)
    .refine(
      (items) => calculateValuationTotal(items) <= MAX_VALUATION_KRW,
      describeIssue('TOO_LARGE', `total must be at most ${MAX_VALUATION_KRW}`, MAX_VALUATION_KRW),
    ),
  /** Corrects the name that the donor gave. */
  donorName: donorNameSchema.optional(),
});
export type IssueReceiptRequest = z.infer<typeof issueReceiptRequestSchema>;

export const rescheduleDonationRequestSchema = z.object({ pickupDate: calendarDateSchema });
export type RescheduleDonationRequest = z.infer<typeof rescheduleDonationRequestSchema>;

export const operatorRescheduleDonationSchema = rescheduleDonationRequestSchema.extend({
  reason: reasonSchema,
});
export type OperatorRescheduleDonationRequest = z.infer<typeof operatorRescheduleDonationSchema>;

/** What a receipt would print besides the valuation. */
export const receiptPreviewSchema = z.object({
  donorName: z.string(),
  maskedTaxId: z.string(),
  donorAddress: z.string(),
  charity: charitySchema,
  collectedDate: calendarDateSchema,
});
export type ReceiptPreview = z.infer<typeof receiptPreviewSchema>;

/** A row of the register of receipts, which outlives the donors' accounts. */
export const issuedReceiptSchema = z.object({
  id: idSchema,
  receiptNo: z.string(),
  /** Null once the donor's account is purged. */
  donationId: idSchema.nullable(),
  amountKrw: z.int().nullable(),
  issuedAt: instantSchema,
  voidedAt: instantSchema.nullable(),
  /** The purge of the donor's account clears it. */
  voidReason: z.string().nullable(),
});
export type IssuedReceipt = z.infer<typeof issuedReceiptSchema>;

export const issuedReceiptQuerySchema = pageQuerySchema.extend({
  receiptNo: createTextSchema({ min: 1, max: 100 }).optional(),
  issuedDate: calendarDateSchema.optional(),
});
export type IssuedReceiptQuery = z.infer<typeof issuedReceiptQuerySchema>;
