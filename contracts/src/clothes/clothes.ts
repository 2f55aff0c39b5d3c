import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { timeWindowSchema } from '../partners/time-windows.ts';
import { tradePartiesSchema, visitSchema } from '../sales/trades.ts';
import { CLOTHES_STATUSES, MAX_BAG_COUNT } from './clothes-rules.ts';
import {
  calendarDateSchema,
  createIntegerSchema,
  idSchema,
  instantSchema,
  photoIdsSchema,
  reasonSchema,
} from '../common/fields.ts';
import { customerContactSchema, partnerContactSchema } from '../partners/partners.ts';
import { payoutSchema } from '../billing/payouts.ts';
import { photoSchema } from '../common/photos.ts';
import { reviewSchema } from '../partners/reviews.ts';
import { statusChangeSchema } from '../common/status-history.ts';
import { kilogramsSchema } from '../common/weight.ts';

export const reschedulePickupRequestSchema = z.object({
  pickupDate: calendarDateSchema,
  /** Without it the partner may come at any time. */
  pickupWindow: timeWindowSchema.nullish(),
});
export type ReschedulePickupRequest = z.infer<typeof reschedulePickupRequestSchema>;

export const createClothesPickupRequestSchema = z.object({
  addressId: idSchema,
  bags: createIntegerSchema({ min: 1, max: MAX_BAG_COUNT }),
  estKg: kilogramsSchema,
  ...reschedulePickupRequestSchema.shape,
});
export type CreateClothesPickupRequest = z.infer<typeof createClothesPickupRequestSchema>;

export const correctWeightRequestSchema = z.object({
  actualKg: kilogramsSchema,
  reason: reasonSchema,
});
export type CorrectWeightRequest = z.infer<typeof correctWeightRequestSchema>;

export const weighClothesRequestSchema = z.object({
  actualKg: kilogramsSchema,
  /** Photos of the scale. */
  photoIds: photoIdsSchema.default([]),
});
export type WeighClothesRequest = z.infer<typeof weighClothesRequestSchema>;

/** What the resident and every partner in the region see. */
const clothesSummarySchema = z.object({
  id: idSchema,
  bags: z.int(),
  estKg: z.number(),
  /** Null until weighed, like `payoutKrw`, and always null for another partner. */
  actualKg: z.number().nullable(),
  /** Fixed at booking. */
  ratePerKg: z.int(),
  payoutKrw: z.int().nullable(),
  pickupDate: calendarDateSchema,
  pickupWindow: timeWindowSchema.nullable(),
  status: z.enum(CLOTHES_STATUSES),
  createdAt: instantSchema,
});
export type ClothesSummary = z.infer<typeof clothesSummarySchema>;

export const clothesPickupSchema = clothesSummarySchema.extend({
  ...visitSchema.shape,
  userId: idSchema,
  addressId: idSchema,
  address: addressSnapshotSchema,
  /** `pickupDate` has begun and no partner has claimed the pickup. */
  isUnclaimed: z.boolean(),
});
export type ClothesPickup = z.infer<typeof clothesPickupSchema>;

const clothesProgressSchema = z.object({
  scalePhotos: z.array(photoSchema),
  payout: payoutSchema.nullable(),
  history: z.array(statusChangeSchema),
});
export type ClothesProgress = z.infer<typeof clothesProgressSchema>;

export const clothesPickupDetailSchema = clothesPickupSchema.extend({
  ...clothesProgressSchema.shape,
  partner: partnerContactSchema.nullable(),
  review: reviewSchema.nullable(),
});
export type ClothesPickupDetail = z.infer<typeof clothesPickupDetailSchema>;

const clothesBookingSchema = clothesProgressSchema.extend({
  ...visitSchema.shape,
  /** Null once the pickup is cancelled or its payout is settled, and for a suspended partner. */
  customer: customerContactSchema.nullable(),
});

/** A pickup as a partner sees it. */
export const clothesAssignmentSchema = clothesSummarySchema.extend({
  /** Null, like `addressId`, unless this partner claimed the pickup. */
  userId: idSchema.nullable(),
  addressId: idSchema.nullable(),
  districtName: z.string(),
  neighborhood: z.string(),
  isClaimable: z.boolean(),
  /** Null unless this partner claimed the pickup. */
  assignment: clothesBookingSchema.nullable(),
});
export type ClothesAssignment = z.infer<typeof clothesAssignmentSchema>;

export const operatorClothesPickupSchema = clothesPickupSchema.extend(tradePartiesSchema.shape);
export type OperatorClothesPickup = z.infer<typeof operatorClothesPickupSchema>;

export const operatorClothesPickupDetailSchema = clothesPickupDetailSchema.extend(
  tradePartiesSchema.shape,
);
export type OperatorClothesPickupDetail = z.infer<typeof operatorClothesPickupDetailSchema>;

export const CLOTHES_FILTERS = ['missed', ...CLOTHES_STATUSES] as const;

export const operatorClothesQuerySchema = pageQuerySchema.extend({
  status: z.enum(CLOTHES_FILTERS).optional(),
  userId: idSchema.optional(),
});
export type OperatorClothesQuery = z.infer<typeof operatorClothesQuerySchema>;

export const operatorRescheduleRequestSchema = reschedulePickupRequestSchema.extend({
  reason: reasonSchema,
});
export type OperatorRescheduleRequest = z.infer<typeof operatorRescheduleRequestSchema>;
