import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  photoIdsSchema,
  reasonSchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import {
  customerContactSchema,
  partnerContactSchema,
  partnerSummarySchema,
} from '../partners/partners.ts';
import { payoutSchema } from '../billing/payouts.ts';
import { photoSchema } from '../common/photos.ts';
import { reviewSchema } from '../partners/reviews.ts';
import { timeWindowSchema } from '../partners/time-windows.ts';
import {
  MAX_AGE_YEARS,
  MAX_BID_KRW,
  MAX_BRAND_LENGTH,
  MAX_SALE_DESCRIPTION_LENGTH,
  MIN_BID_KRW,
  SALE_CATEGORIES,
  SALE_CONDITIONS,
  SALE_STATUSES,
} from './sale-rules.ts';
import { statusChangeSchema } from '../common/status-history.ts';
import { tradePartiesSchema, visitSchema } from './trades.ts';

const offerAmountSchema = createIntegerSchema({ min: MIN_BID_KRW, max: MAX_BID_KRW });

export const createSaleListingRequestSchema = z.object({
  category: z.enum(SALE_CATEGORIES),
  /** Empty when the seller does not know it. */
  brand: createTextSchema({ min: 0, max: MAX_BRAND_LENGTH }),
  ageYears: createIntegerSchema({ min: 0, max: MAX_AGE_YEARS }),
  condition: z.enum(SALE_CONDITIONS),
  description: createTextSchema({ min: 0, max: MAX_SALE_DESCRIPTION_LENGTH }).default(''),
  photoIds: photoIdsSchema.min(1),
  addressId: idSchema,
});
export type CreateSaleListingRequest = z.infer<typeof createSaleListingRequestSchema>;

/** A partner's second request for one listing replaces the amount of their bid. */
export const placeBidRequestSchema = z.object({
  listingId: idSchema,
  amountKrw: offerAmountSchema,
});
export type PlaceBidRequest = z.infer<typeof placeBidRequestSchema>;

export const bidQuerySchema = pageQuerySchema.extend({ listingId: idSchema });
export type BidQuery = z.infer<typeof bidQuerySchema>;

/** The seller's answer to a bid or to a lower price. */
export const offerDecisionSchema = z.object({
  /** The amount on the seller's screen. The request is refused when the partner has changed it. */
  expectedAmountKrw: z.int().optional(),
});
export type OfferDecision = z.infer<typeof offerDecisionSchema>;

export const scheduleCollectionRequestSchema = z.object({
  collectionDate: calendarDateSchema,
  collectionSlot: timeWindowSchema,
});
export type ScheduleCollectionRequest = z.infer<typeof scheduleCollectionRequestSchema>;

export const proposePriceRequestSchema = z.object({
  amountKrw: offerAmountSchema,
  reason: reasonSchema,
});
export type ProposePriceRequest = z.infer<typeof proposePriceRequestSchema>;

export const bidSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  partnerId: idSchema,
  partner: partnerSummarySchema,
  amountKrw: z.int(),
  /** The chat between the seller and this partner. */
  threadId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Bid = z.infer<typeof bidSchema>;

/** What the seller and every partner in the region see. */
const saleItemSchema = z.object({
  id: idSchema,
  category: z.enum(SALE_CATEGORIES),
  brand: z.string(),
  /** Null, like `condition`, when the seller did not state it. */
  ageYears: z.int().nullable(),
  condition: z.enum(SALE_CONDITIONS).nullable(),
  /** A bid is for all of the items. */
  qty: z.int(),
  description: z.string(),
  photos: z.array(photoSchema),
  status: z.enum(SALE_STATUSES),
  closesAt: instantSchema,
  createdAt: instantSchema,
});
export type SaleItem = z.infer<typeof saleItemSchema>;

/** What only the seller and the accepted partner see. */
const saleTermsSchema = visitSchema.extend({
  /** The accepted bid, or the lower price that the seller approved. */
  priceKrw: z.int().nullable(),
  /** A lower price that awaits the seller's answer. */
  proposedPriceKrw: z.int().nullable(),
  collectionDate: calendarDateSchema.nullable(),
  collectionSlot: timeWindowSchema.nullable(),
});
export type SaleTerms = z.infer<typeof saleTermsSchema>;

export const saleListingSchema = saleItemSchema.extend({
  ...saleTermsSchema.shape,
  userId: idSchema,
  addressId: idSchema,
  address: addressSnapshotSchema,
  photoIds: z.array(idSchema),
  bidCount: z.int(),
  hasWithdrawnBid: z.boolean(),
});
export type SaleListing = z.infer<typeof saleListingSchema>;

export const saleListingDetailSchema = saleListingSchema.extend({
  /** The highest bids, while the seller can accept one. */
  bids: z.array(bidSchema),
  partner: partnerContactSchema.nullable(),
  payout: payoutSchema.nullable(),
  review: reviewSchema.nullable(),
  history: z.array(statusChangeSchema),
});
export type SaleListingDetail = z.infer<typeof saleListingDetailSchema>;

const saleBookingSchema = saleTermsSchema.extend({
  /** Null once the listing is cancelled or its payout is settled, and for a suspended partner. */
  customer: customerContactSchema.nullable(),
  payout: payoutSchema.nullable(),
  history: z.array(statusChangeSchema),
});
export type SaleBooking = z.infer<typeof saleBookingSchema>;

/** A listing as a partner sees it. It never holds another partner's bid. */
export const saleAssignmentSchema = saleItemSchema.extend({
  districtName: z.string(),
  neighborhood: z.string(),
  ownBid: bidSchema.pick({ id: true, amountKrw: true, threadId: true }).nullable(),
  /** Null unless the seller accepted this partner's bid. */
  assignment: saleBookingSchema.nullable(),
});
export type SaleAssignment = z.infer<typeof saleAssignmentSchema>;

export const operatorSaleListingSchema = saleListingSchema.extend(tradePartiesSchema.shape);
export type OperatorSaleListing = z.infer<typeof operatorSaleListingSchema>;

export const operatorSaleListingDetailSchema = saleListingDetailSchema.extend(
  tradePartiesSchema.shape,
);
export type OperatorSaleListingDetail = z.infer<typeof operatorSaleListingDetailSchema>;

export const SALE_FILTERS = ['missed', ...SALE_STATUSES] as const;

export const operatorSaleQuerySchema = pageQuerySchema.extend({
  status: z.enum(SALE_FILTERS).optional(),
  userId: idSchema.optional(),
});
export type OperatorSaleQuery = z.infer<typeof operatorSaleQuerySchema>;

export const operatorScheduleRequestSchema = scheduleCollectionRequestSchema.extend({
  reason: reasonSchema,
});
export type OperatorScheduleRequest = z.infer<typeof operatorScheduleRequestSchema>;
