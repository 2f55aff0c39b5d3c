import { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema, idSchema, instantSchema, photoIdsSchema } from '../common/fields.ts';
import { photoSchema } from '../common/photos.ts';
import { recordReferenceSchema } from '../common/records.ts';

export const MAX_CHAT_MESSAGE_LENGTH = 1000;

/** The 1-based index of a message in its thread. */
export const sequenceNoSchema = z.int32().nonnegative();

/** A message needs `text` or at least one photo. */
export const sendMessageRequestSchema = z
  .object({
    text: createTextSchema({ min: 0, max: MAX_CHAT_MESSAGE_LENGTH }).default(''),
    photoIds: photoIdsSchema.default([]),
    /** Returned with the message, so that the sender's app recognizes one whose response was lost. */
    clientMessageId: idSchema.optional(),
  })
  .refine(({ text, photoIds }) => text !== '' || photoIds.length > 0, {
    ...describeIssue('REQUIRED', 'must not be empty unless photoIds has a photo'),
    path: ['text'],
  });
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

/** Marks the messages up to and including `sequenceNo` as read. */
export const markThreadReadRequestSchema = z.object({ sequenceNo: sequenceNoSchema });
export type MarkThreadReadRequest = z.infer<typeof markThreadReadRequestSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  senderId: idSchema,
  /** `text` and `photos` are both empty after an operator's removal or the sender's purge. */
  text: z.string(),
  photos: z.array(photoSchema),
  sequenceNo: sequenceNoSchema,
  clientMessageId: idSchema.nullable(),
  sentAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** `recordType` and `recordId` name the caller's view of the record that the thread belongs to. */
export const chatThreadSchema = recordReferenceSchema.extend({
  id: idSchema,
  /** Empty once the account of the record's owner is purged. */
  title: z.string(),
  coverPhoto: photoSchema.nullable(),
  // Version 1.0 of the app reads these names.
  pickupRequestId: idSchema.meta({ deprecated: true }),
  postId: idSchema.meta({ deprecated: true }),
  postTitle: z.string().meta({ deprecated: true }),
  postPhoto: photoSchema.nullable().meta({ deprecated: true }),
  otherUserId: idSchema,
  /** Null once the other user has requested deletion. */
  otherUserName: z.string().nullable(),
  otherReadSequenceNo: sequenceNoSchema,
  /** Null for a thread that has no message or is blocked. */
  lastMessageText: z.string().nullable(),
  lastMessagePhotoCount: z.int(),
  unreadCount: z.int(),
  /** True when either user has blocked the other. */
  isBlocked: z.boolean(),
  updatedAt: instantSchema,
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

export const chatThreadDetailSchema = chatThreadSchema.extend({
  /** A pickup request's `declineReason`, or else its `status`. Null for any other record. */
  recordStatus: z.string().nullable(),
});
export type ChatThreadDetail = z.infer<typeof chatThreadDetailSchema>;
