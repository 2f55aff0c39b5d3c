import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { CLOTHES_STATUSES, MAX_BAG_COUNT } from './clothes-rules.ts';
import {
  calendarDateSchema,
  createIntegerSchema,
  idSchema,
  instantSchema,
  photoIdsSchema,
} from '../common/fields.ts';
import { customerContactSchema, partnerContactSchema } from '../partners/partners.ts';
import { payoutSchema } from '../billing/payouts.ts';
import { photoSchema } from '../common/photos.ts';
import { reviewSchema } from '../partners/reviews.ts';
import { statusChangeSchema } from '../common/status-history.ts';
import { kilogramsSchema } from '../common/weight.ts';

export const createClothesPickupRequestSchema = z.object({
  addressId: idSchema,
  bags: createIntegerSchema({ min: 1, max: MAX_BAG_COUNT }),
  estKg: kilogramsSchema,
  pickupDate: calendarDateSchema,
});
export type CreateClothesPickupRequest = z.infer<typeof createClothesPickupRequestSchema>;

export const reschedulePickupRequestSchema = z.object({ pickupDate: calendarDateSchema });
export type ReschedulePickupRequest = z.infer<typeof reschedulePickupRequestSchema>;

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
  status: z.enum(CLOTHES_STATUSES),
  createdAt: instantSchema,
});
export type ClothesSummary = z.infer<typeof clothesSummarySchema>;

export const clothesPickupSchema = clothesSummarySchema.extend({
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
  /** Null once the pickup is cancelled or its payout is transferred. */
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
