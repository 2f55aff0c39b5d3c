import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../common/fields.ts';
import { photoSchema } from '../common/photos.ts';

export const MAX_CHAT_MESSAGE_LENGTH = 1000;

/** The 1-based index of a message in its thread. */
export const sequenceNoSchema = z.int32().nonnegative();

export const sendMessageRequestSchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_CHAT_MESSAGE_LENGTH }),
  /** Returned with the message, so that the sender's app recognizes one whose response was lost. */
  clientMessageId: idSchema.optional(),
});
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

/** Marks the messages up to and including `sequenceNo` as read. */
export const markThreadReadRequestSchema = z.object({ sequenceNo: sequenceNoSchema });
export type MarkThreadReadRequest = z.infer<typeof markThreadReadRequestSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  senderId: idSchema,
  /** Empty once an operator has removed the message, or the sender's account is purged. */
  text: z.string(),
  sequenceNo: sequenceNoSchema,
  clientMessageId: idSchema.nullable(),
  sentAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatThreadSchema = z.object({
  id: idSchema,
  pickupRequestId: idSchema,
  postId: idSchema,
  postTitle: z.string(),
  postPhoto: photoSchema.nullable(),
  otherUserId: idSchema,
  otherUserName: z.string().nullable(),
  otherReadSequenceNo: sequenceNoSchema,
  lastMessageText: z.string().nullable(),
  unreadCount: z.int(),
  /** True when either user has blocked the other. */
  isBlocked: z.boolean(),
  updatedAt: instantSchema,
});
export type ChatThread = z.infer<typeof chatThreadSchema>;
