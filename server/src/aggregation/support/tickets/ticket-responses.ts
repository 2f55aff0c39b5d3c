import type { MessageParams } from '@holgabun/contracts/common/errors';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { OperatorTicket, TicketNote } from '@holgabun/contracts/support/operator-tickets';
import type { Ticket } from '@holgabun/contracts/support/tickets';
import type { TicketNoteEntity } from './ticket-note.entity.ts';
import { findPassedTimeout } from './ticket-timeouts.ts';
import type { TicketEntity } from './ticket.entity.ts';

export function toTicket(ticket: TicketEntity, now: Date): Ticket {
  const timedOutAt = findPassedTimeout(ticket, now);
  return {
    id: ticket.id,
    userId: ticket.userId,
    text: ticket.text,
    status: timedOutAt ? 'closed' : ticket.status,
    recordType: ticket.recordType,
    recordId: ticket.recordId,
    addressId: ticket.addressId,
    messageCount: ticket.messageCount,
    statusChangedAt: (timedOutAt ?? ticket.statusChangedAt).toISOString(),
    createdAt: ticket.createdAt.toISOString(),
  };
}

/** `ticket` must have its `user` and `assignee` relations loaded. */
export function toOperatorTicket(ticket: TicketEntity, now: Date): OperatorTicket {
  const { displayName, phone, language, deletionRequestedAt } = ticket.user;
  return {
    ...toTicket(ticket, now),
    user: deletionRequestedAt ? null : { displayName, phone, language },
    assigneeId: ticket.assigneeId,
    assigneeName: ticket.assignee?.name ?? null,
  };
}

export function toTicketNote({ id, operator, text, createdAt }: TicketNoteEntity): TicketNote {
  return { id, operatorName: operator.name, text, createdAt: createdAt.toISOString() };
}

/** An inbox entry names the ticket by the date of its question. */
export function buildNotificationParams({ createdAt }: TicketEntity): MessageParams {
  return { date: getSeoulDate(createdAt) };
}
