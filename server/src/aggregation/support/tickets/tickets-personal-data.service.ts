import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, Not } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { EncryptionService } from '../../../platform/crypto/encryption.service.ts';
import type { PersonalDataProvider } from '../../../platform/personal-data-provider.ts';
import { SYSTEM_ACTOR } from '../../../platform/status-history/status-history.service.ts';
import { TicketMessageEntity } from './ticket-message.entity.ts';
import { TicketNoteEntity } from './ticket-note.entity.ts';
import { toTicket } from './ticket-responses.ts';
import { TicketStatusService } from './ticket-status.service.ts';
import { TicketEntity } from './ticket.entity.ts';

@Injectable()
export class TicketsPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly clock: Clock,
    private readonly encryption: EncryptionService,
    private readonly ticketStatus: TicketStatusService,
  ) {}

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const tickets = await manager.find(TicketEntity, {
      where: { userId, status: Not('closed') },
      lock: { mode: 'for_no_key_update' },
    });
    await this.ticketStatus.changeStatus(manager, tickets, 'closed', SYSTEM_ACTOR);
  }

  /** A ticket is a record of a complaint, so it remains, with its messages encrypted. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const tickets = await manager.findBy(TicketEntity, { userId });
    const ticketId = Any(tickets.map((ticket) => ticket.id));
    for (const { id, text } of await manager.findBy(TicketMessageEntity, { ticketId })) {
      const encryptedText = this.encryption.encrypt(text);
      await manager.update(TicketMessageEntity, id, { text: '', encryptedText, photoIds: [] });
    }
    await manager.delete(TicketNoteEntity, { ticketId });
    await manager.update(TicketEntity, { userId }, { text: '', addressId: null });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const tickets = await manager.findBy(TicketEntity, { userId });
    const messages = await manager.find(TicketMessageEntity, {
      where: { ticketId: Any(tickets.map((ticket) => ticket.id)) },
      order: { sentAt: 'ASC', sequenceNo: 'ASC' },
    });
    return {
      supportTickets: tickets.map((ticket) => toTicket(ticket, this.clock.now())),
      supportMessages: messages.map(({ operatorId, encryptedText, ...fields }) => ({
        ...fields,
        isAnswer: operatorId !== null,
      })),
    };
  }
}
