import { z } from 'zod';
import { recordLinkSchema } from '../aggregation/record-links.ts';
import { districtCodeSchema, idSchema, instantSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { sequenceNoSchema } from '../messaging/chat.ts';
import { TICKET_STATUSES, ticketMessageSchema, ticketSchema, ticketTextSchema } from './tickets.ts';

export const operatorTicketQuerySchema = pageQuerySchema.extend({
  /** Open tickets are listed by longest wait, and any other selection by latest status change. */
  status: z.enum(TICKET_STATUSES).optional(),
  assigneeId: idSchema.optional(),
  userId: idSchema.optional(),
});
export type OperatorTicketQuery = z.infer<typeof operatorTicketQuerySchema>;

export const operatorTicketSchema = ticketSchema.extend({
  /** Null once the user has requested deletion. */
  user: z
    .object({ displayName: z.string(), phone: z.string(), language: z.enum(['ko', 'en']) })
    .nullable(),
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
});
export type OperatorTicket = z.infer<typeof operatorTicketSchema>;

const ticketNoteSchema = z.object({
  id: idSchema,
  operatorName: z.string(),
  text: z.string(),
  createdAt: instantSchema,
});
export type TicketNote = z.infer<typeof ticketNoteSchema>;

export const operatorTicketDetailSchema = operatorTicketSchema.extend({
  record: recordLinkSchema.nullable(),
  /** The districts of the user's addresses. That of the ticket's address is first. */
  districtCodes: z.array(districtCodeSchema),
  /** Oldest first. The user never receives them. */
  notes: z.array(ticketNoteSchema),
});
export type OperatorTicketDetail = z.infer<typeof operatorTicketDetailSchema>;

export const operatorTicketMessageSchema = ticketMessageSchema.extend({
  operatorName: z.string().nullable(),
});
export type OperatorTicketMessage = z.infer<typeof operatorTicketMessageSchema>;

export const closeTicketRequestSchema = z.object({
  /** The last message that the operator has seen. If a later one exists, the result is `STALE_WRITE`. */
  lastSequenceNo: sequenceNoSchema.optional(),
});
export type CloseTicketRequest = z.infer<typeof closeTicketRequestSchema>;

export const answerTicketRequestSchema = closeTicketRequestSchema.extend({
  text: ticketTextSchema,
  /** A row of the fee table of a district in which the user has an address. */
  feeItemId: idSchema.optional(),
});
export type AnswerTicketRequest = z.infer<typeof answerTicketRequestSchema>;

export const createTicketNoteRequestSchema = z.object({ text: ticketTextSchema });
export type CreateTicketNoteRequest = z.infer<typeof createTicketNoteRequestSchema>;
