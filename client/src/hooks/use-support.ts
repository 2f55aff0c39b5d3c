import type {
  CreateTicketRequest,
  Ticket,
  TicketMessage,
} from '@holgabun/contracts/support/tickets';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  closeTicket,
  createTicket,
  getTicket,
  listTicketMessages,
  listTickets,
  ticketKeys,
} from '../api/support';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useTickets(): PagedQuery<Ticket> {
  return usePagedQuery({ queryKey: ticketKeys.list, fetchPage: listTickets });
}

export function useTicket(id: string): UseQueryResult<Ticket> {
  return useQuery({ queryKey: ticketKeys.getDetailKey(id), queryFn: () => getTicket(id) });
}

/** Newest first. */
export function useTicketMessages(id: string): PagedQuery<TicketMessage> {
  return usePagedQuery({
    queryKey: ticketKeys.getMessagesKey(id),
    fetchPage: (cursor) => listTicketMessages(id, cursor),
  });
}

export function useCreateTicket(): ApiMutation<Ticket, CreateTicketRequest> {
  return useApiMutation({
    mutationFn: createTicket,
    invalidates: [ticketKeys.root],
    hasInlineError: true,
  });
}

export function useCloseTicket(id: string): ApiMutation<Ticket> {
  return useApiMutation({ mutationFn: () => closeTicket(id), invalidates: [ticketKeys.root] });
}
