import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { paymentSchema } from '../billing/payments.ts';
import { claimSchema, claimWithPhotosSchema } from './carry-out-claims.ts';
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
import { timeWindowSchema } from '../partners/time-windows.ts';
import { dateProposalSchema, extraChargeSchema } from './booking-changes.ts';

export const createCarryOutRequestSchema = z.object({
  addressId: idSchema,
  items: createTextSchema({ min: 1, max: MAX_ITEMS_LENGTH }),
  photoIds: photoIdsSchema.default([]),
  /** 1 is the ground floor and -1 the first basement. 0 is outside, such as a yard. */
  floor: createIntegerSchema({ min: MIN_FLOOR, max: MAX_FLOOR }),
  hasLift: z.boolean(),
  date: calendarDateSchema,
  sameDay: z.boolean().default(false),
  /** Null means any time. */
  timeWindow: timeWindowSchema.nullable().default(null),
  needsDismantling: z.boolean().default(false),
  needsLadderTruck: z.boolean().default(false),
});
export type CreateCarryOutRequest = z.infer<typeof createCarryOutRequestSchema>;

/** The address decides which partners see a request, so it cannot be edited. */
export const updateCarryOutRequestSchema = createCarryOutRequestSchema.omit({
  addressId: true,
  sameDay: true,
});
export type UpdateCarryOutRequest = z.infer<typeof updateCarryOutRequestSchema>;

export const threadReferenceSchema = z.object({ threadId: idSchema });
export type ThreadReference = z.infer<typeof threadReferenceSchema>;

export const completeAssignmentRequestSchema = z.object({ photoIds: photoIdsSchema.min(1) });
export type CompleteAssignmentRequest = z.infer<typeof completeAssignmentRequestSchema>;

const workSchema = z.object({
  id: idSchema,
  items: z.string(),
  floor: z.int(),
  hasLift: z.boolean(),
  date: calendarDateSchema,
  sameDay: z.boolean(),
  /** The resident's preference until the booking, and then the agreed arrival window. */
  timeWindow: timeWindowSchema.nullable(),
  needsDismantling: z.boolean(),
  needsLadderTruck: z.boolean(),
  /** Counts the resident's edits. */
  revision: z.int(),
  status: z.enum(CARRY_OUT_STATUSES),
  /** Applies while the status is `open` or `quoted`. */
  expiresAt: instantSchema,
  createdAt: instantSchema,
});

const progressSchema = z.object({
  /** The sum of the paid extra charges. */
  extraKrw: z.int(),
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
  /** The price of the booked quote. */
  priceKrw: z.int().nullable(),
  paymentId: idSchema.nullable(),
});
export type CarryOut = z.infer<typeof carryOutSchema>;

/** A paid, uncollected sticker order of the resident at the request's address. */
const stickerOrderSchema = z.object({
  id: idSchema,
  reservationNo: z.string(),
  putOutDate: calendarDateSchema,
});
export type StickerOrder = z.infer<typeof stickerOrderSchema>;

/** What both parties of a booking see. */
const bookingChangesSchema = z.object({
  threadId: idSchema.nullable(),
  dateProposal: dateProposalSchema.nullable(),
  /** Oldest first. */
  extraCharges: z.array(extraChargeSchema),
});

export const carryOutDetailSchema = carryOutSchema.extend({
  ...bookingChangesSchema.shape,
  stickerOrders: z.array(stickerOrderSchema),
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
  ...bookingChangesSchema.shape,
  /** The numbers of the sticker orders for the assignment's address and date. */
  reservationNos: z.array(z.string()),
  dispute: claimWithPhotosSchema.nullable(),
  priceKrw: z.int(),
  /** The part of `refundKrw` that the company pays in place of the partner. */
  compensationKrw: z.int(),
  /** Null once the assignment is cancelled, and from 7 days after its completion. */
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
