import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type {
  AnswerTicketRequest,
  CloseTicketRequest,
  CreateTicketNoteRequest,
  OperatorTicket,
  OperatorTicketDetail,
  OperatorTicketMessage,
  OperatorTicketQuery,
} from '@holgabun/contracts/support/operator-tickets';
import type { OperatorSearchResult } from '@holgabun/contracts/support/search';
import type { TicketMessage } from '@holgabun/contracts/support/tickets';
import { getJson, postIdempotentJson, postJson } from './http-client';

export function findMatches(q: string): Promise<OperatorSearchResult> {
  return getJson('/search', { q });
}

export function listTickets(query: OperatorTicketQuery): Promise<Page<OperatorTicket>> {
  return getJson('/support-tickets', query);
}

export function getTicket(id: string): Promise<OperatorTicketDetail> {
  return getJson(`/support-tickets/${id}`);
}

export function listTicketMessages({
  ticketId,
  cursor,
  limit,
}: PageQuery & { ticketId: string }): Promise<Page<OperatorTicketMessage>> {
  return getJson(`/support-tickets/${ticketId}/messages`, { cursor, limit });
}

export function answerTicket(
  id: string,
  request: AnswerTicketRequest,
  idempotencyKey: string,
): Promise<TicketMessage> {
  return postIdempotentJson(`/support-tickets/${id}/messages`, request, idempotencyKey);
}

export function addTicketNote(
  id: string,
  request: CreateTicketNoteRequest,
  idempotencyKey: string,
): Promise<OperatorTicketDetail> {
  return postIdempotentJson(`/support-tickets/${id}/notes`, request, idempotencyKey);
}

export function assignTicket(id: string): Promise<OperatorTicketDetail> {
  return postJson(`/support-tickets/${id}/assign`);
}

export function unassignTicket(id: string): Promise<OperatorTicketDetail> {
  return postJson(`/support-tickets/${id}/unassign`);
}

export function closeTicket(
  id: string,
  request: CloseTicketRequest,
): Promise<OperatorTicketDetail> {
  return postJson(`/support-tickets/${id}/close`, request);
}
