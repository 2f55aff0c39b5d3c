import { z } from 'zod';
import { feeRowSchema } from '../catalog/fees.ts';
import { createTextSchema, idSchema, instantSchema, photoIdsSchema } from '../common/fields.ts';
import { RECORD_TYPES } from '../common/records.ts';
import type { StatusTransitions } from '../common/status-history.ts';
import { chatMessageSchema, MAX_CHAT_MESSAGE_LENGTH } from '../messaging/chat.ts';

/** An `open` ticket waits for an operator, and an `answered` one for its user. */
export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** A message from either side reopens a closed ticket. */
export const TICKET_STATUS_TRANSITIONS: StatusTransitions<TicketStatus> = {
  open: ['answered', 'closed'],
  answered: ['open', 'closed'],
  closed: ['open', 'answered'],
};

/** The days after which a ticket that is still in this status is closed. */
export const TICKET_TIMEOUT_DAYS = { open: 30, answered: 7 } as const;

export const ticketTextSchema = createTextSchema({ min: 1, max: MAX_CHAT_MESSAGE_LENGTH });

export const createTicketRequestSchema = z.object({
  text: ticketTextSchema,
  photoIds: photoIdsSchema.default([]),
  /** The order, post, request or job that the question is about. */
  recordId: idSchema.optional(),
  /** The address whose fee table the question is about. */
  addressId: idSchema.optional(),
});
export type CreateTicketRequest = z.infer<typeof createTicketRequestSchema>;

export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The text of the first message. */
  text: z.string(),
  status: z.enum(TICKET_STATUSES),
  recordType: z.enum(RECORD_TYPES).nullable(),
  recordId: idSchema.nullable(),
  addressId: idSchema.nullable(),
  messageCount: z.int(),
  statusChangedAt: instantSchema,
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketMessageSchema = chatMessageSchema.omit({ threadId: true }).extend({
  ticketId: idSchema,
  /** Null for an operator's message. */
  senderId: idSchema.nullable(),
  /** The row that an operator suggests, as it was when the message was sent. */
  feeItem: feeRowSchema.nullable(),
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;
