import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { createTextSchema, idSchema, instantSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { sharePostSchema } from './share-posts.ts';
import {
  DECLINE_REASONS,
  MAX_PICKUP_MESSAGE_LENGTH,
  PICKUP_REQUEST_STATUSES,
} from './share-rules.ts';
import { statusChangeSchema } from '../common/status-history.ts';

export const createPickupRequestSchema = z.object({
  postId: idSchema,
  message: createTextSchema({ min: 0, max: MAX_PICKUP_MESSAGE_LENGTH }).default(''),
});
export type CreatePickupRequest = z.infer<typeof createPickupRequestSchema>;

/** The owner of `postId` gets every request for it. Anyone else gets their own requests. */
export const pickupRequestQuerySchema = pageQuerySchema.extend({ postId: idSchema.optional() });
export type PickupRequestQuery = z.infer<typeof pickupRequestQuerySchema>;

const pickerRecordSchema = z.object({ completedCount: z.int(), noShowCount: z.int() });
export type PickerRecord = z.infer<typeof pickerRecordSchema>;

export const pickupRequestSchema = z.object({
  id: idSchema,
  postId: idSchema,
  post: sharePostSchema,
  ownerName: z.string().nullable(),
  pickerId: idSchema,
  pickerName: z.string().nullable(),
  pickerRecord: pickerRecordSchema,
  message: z.string(),
  status: z.enum(PICKUP_REQUEST_STATUSES),
  declineReason: z.enum(DECLINE_REASONS).nullable(),
  threadId: idSchema.nullable(),
  /** The user who marked Picked up first. */
  confirmedById: idSchema.nullable(),
  /** When the pickup completes if the other side does not answer. */
  completesAt: instantSchema.nullable(),
  /** When the reservation ends if neither side marks Picked up. */
  expiresAt: instantSchema.nullable(),
  /** From when the owner can report a no-show. Null once either side has marked Picked up. */
  noShowReportableAt: instantSchema.nullable(),
  /** Only while the request is accepted or done, and the post is visible to the caller. */
  address: addressSnapshotSchema.nullable(),
  createdAt: instantSchema,
});
export type PickupRequest = z.infer<typeof pickupRequestSchema>;

/** The `status` of the timeline row that ends a declined request is its `declineReason`. */
export const pickupRequestDetailSchema = pickupRequestSchema.extend({
  history: z.array(statusChangeSchema),
});
export type PickupRequestDetail = z.infer<typeof pickupRequestDetailSchema>;
