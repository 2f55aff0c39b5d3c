import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { paymentSchema } from '../billing/payments.ts';
import { claimSchema } from './carry-out-claims.ts';
import { CARRY_OUT_STATUSES, MAX_FLOOR, MAX_ITEMS_LENGTH, MIN_FLOOR } from './carry-out-rules.ts';
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  photoIdsSchema,
} from '../common/fields.ts';
import { customerContactSchema, partnerContactSchema } from '../partners/partners.ts';
import { photoSchema } from '../common/photos.ts';
import { quoteSchema } from './quotes.ts';
import { reviewSchema } from '../partners/reviews.ts';
import { statusChangeSchema } from '../common/status-history.ts';

export const createCarryOutRequestSchema = z.object({
  addressId: idSchema,
  items: createTextSchema({ min: 1, max: MAX_ITEMS_LENGTH }),
  photoIds: photoIdsSchema.default([]),
  /** 1 is the ground floor and -1 the first basement. 0 is outside, such as a yard. */
  floor: createIntegerSchema({ min: MIN_FLOOR, max: MAX_FLOOR }),
  hasLift: z.boolean(),
  date: calendarDateSchema,
  sameDay: z.boolean().default(false),
});
export type CreateCarryOutRequest = z.infer<typeof createCarryOutRequestSchema>;

export const completeAssignmentRequestSchema = z.object({ photoIds: photoIdsSchema.min(1) });
export type CompleteAssignmentRequest = z.infer<typeof completeAssignmentRequestSchema>;

const workSchema = z.object({
  id: idSchema,
  items: z.string(),
  floor: z.int(),
  hasLift: z.boolean(),
  date: calendarDateSchema,
  sameDay: z.boolean(),
  status: z.enum(CARRY_OUT_STATUSES),
  /** Applies while the status is `open` or `quoted`. */
  expiresAt: instantSchema,
  createdAt: instantSchema,
});

const progressSchema = z.object({
  /** The sum of all refunds, whether or not the gateway has confirmed them. */
  refundKrw: z.int(),
  startedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  confirmedAt: instantSchema.nullable(),
});

export const carryOutSchema = workSchema.extend({
  ...progressSchema.shape,
  userId: idSchema,
  addressId: idSchema,
  address: addressSnapshotSchema,
  photoIds: z.array(idSchema),
  chosenQuoteId: idSchema.nullable(),
  /** The price that was paid. */
  priceKrw: z.int().nullable(),
  paymentId: idSchema.nullable(),
});
export type CarryOut = z.infer<typeof carryOutSchema>;

export const carryOutDetailSchema = carryOutSchema.extend({
  photos: z.array(photoSchema),
  completionPhotos: z.array(photoSchema),
  history: z.array(statusChangeSchema),
  partner: partnerContactSchema.nullable(),
  hasPendingPayment: z.boolean(),
  pendingPayment: paymentSchema.nullable(),
  claims: z.array(claimSchema),
  review: reviewSchema.nullable(),
});
export type CarryOutDetail = z.infer<typeof carryOutDetailSchema>;

const assignmentBookingSchema = progressSchema.extend({
  priceKrw: z.int(),
  /** Null once the job is cancelled, and from 7 days after its completion. */
  customer: customerContactSchema.nullable(),
  /** Null before completion, and while a dispute is open. */
  settlementReadyAt: instantSchema.nullable(),
  completionPhotos: z.array(photoSchema),
  history: z.array(statusChangeSchema),
  review: reviewSchema.nullable(),
});
export type AssignmentBooking = z.infer<typeof assignmentBookingSchema>;

/** A partner's view of a request. `quote` and `booking` are null unless they are the reader's own. */
export const carryOutAssignmentSchema = workSchema.extend({
  districtName: z.string(),
  neighborhood: z.string(),
  photos: z.array(photoSchema),
  quote: quoteSchema.nullable(),
  booking: assignmentBookingSchema.nullable(),
});
export type CarryOutAssignment = z.infer<typeof carryOutAssignmentSchema>;
