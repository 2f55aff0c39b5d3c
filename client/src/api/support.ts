import type { Page } from '@holgabun/contracts/common/pagination';
import type { SendMessageRequest } from '@holgabun/contracts/messaging/chat';
import type {
  CreateTicketRequest,
  Ticket,
  TicketMessage,
} from '@holgabun/contracts/support/tickets';
import { getJson, postJson } from './client';

export const ticketKeys = {
  root: 'support_ticket',
  list: ['support_ticket', 'list'],
  getDetailKey: (id: string) => ['support_ticket', id],
  getMessagesKey: (id: string) => ['support_ticket', id, 'messages'],
};

export function listTickets(cursor?: string): Promise<Page<Ticket>> {
  return getJson('/support-tickets', { cursor });
}

export function getTicket(id: string): Promise<Ticket> {
  return getJson(`/support-tickets/${id}`);
}

export function createTicket(request: CreateTicketRequest): Promise<Ticket> {
  return postJson('/support-tickets', request);
}

export function closeTicket(id: string): Promise<Ticket> {
  return postJson(`/support-tickets/${id}/close`);
}

export function listTicketMessages(id: string, cursor?: string): Promise<Page<TicketMessage>> {
  return getJson(`/support-tickets/${id}/messages`, { cursor });
}

export function sendTicketMessage(
  id: string,
  request: Required<SendMessageRequest>,
): Promise<TicketMessage> {
  const headers = { 'Idempotency-Key': request.clientMessageId };
  return postJson(`/support-tickets/${id}/messages`, request, { headers });
}
