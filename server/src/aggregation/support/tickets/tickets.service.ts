import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { SendMessageRequest } from '@holgabun/contracts/messaging/chat';
import type {
  CreateTicketRequest,
  Ticket,
  TicketMessage,
} from '@holgabun/contracts/support/tickets';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../../catalog/addresses/addresses.service.ts';
import { lockActiveUser } from '../../../identity/users/active-user-lock.ts';
import { Clock } from '../../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../../platform/database/pagination.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { QuotasService } from '../../../platform/quotas/quotas.service.ts';
import { getAttachedRecordType } from './attached-record-queries.ts';
import { TicketMessagesService } from './ticket-messages.service.ts';
import { toTicket } from './ticket-responses.ts';
import { TicketStatusService } from './ticket-status.service.ts';
import { buildStatusFilters } from './ticket-timeouts.ts';
import { TicketEntity } from './ticket.entity.ts';

/** A user's side of support tickets. A suspended user can use all of it, in order to appeal. */
@Injectable()
export class TicketsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly addresses: AddressesService,
    private readonly clock: Clock,
    private readonly messages: TicketMessagesService,
    private readonly quotas: QuotasService,
    private readonly ticketStatus: TicketStatusService,
  ) {}

  async createTicket(userId: string, id: string, request: CreateTicketRequest): Promise<Ticket> {
    const ticket = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) => this.insertTicket(manager, userId, id, request)),
      () => this.dataSource.manager.findOneBy(TicketEntity, { id, userId }),
    );
    return toTicket(ticket, this.clock.now());
  }

  async listTickets(userId: string, query: PageQuery): Promise<Page<Ticket>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(TicketEntity, 'ticket')
      .where({ userId });
    const page = await findNewestFirstPage(queryBuilder, query);
    return mapPage(page, (ticket) => toTicket(ticket, this.clock.now()));
  }

  async getTicket(where: { id: string; userId?: string }): Promise<Ticket> {
    const ticket = await this.dataSource.manager.findOneBy(TicketEntity, where);
    if (!ticket) {
      throw new NotFoundError('support ticket', where.id);
    }
    return toTicket(ticket, this.clock.now());
  }

  async listMessages(userId: string, id: string, query: PageQuery): Promise<Page<TicketMessage>> {
    const page = await this.messages.listMessages(await this.getTicket({ id, userId }), query);
    return mapPage(page, ({ operatorName, ...message }) => message);
  }

  sendMessage(
    userId: string,
    ticketId: string,
    message: SendMessageRequest & { id: string },
  ): Promise<TicketMessage> {
    return createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) =>
          this.insertMessage(manager, userId, ticketId, message),
        ),
      () => this.messages.findMessage(message.id),
    );
  }

  closeTicket(userId: string, id: string): Promise<Ticket> {
    return this.dataSource.transaction(async (manager) => {
      const ticket = await this.ticketStatus.lockTicket(manager, { id, userId });
      await this.ticketStatus.changeStatus(manager, [ticket], 'closed', {
        type: 'resident',
        id: userId,
      });
      return toTicket(ticket, this.clock.now());
    });
  }

  private async insertTicket(
    manager: EntityManager,
    userId: string,
    id: string,
    { text, photoIds, recordId, addressId }: CreateTicketRequest,
  ): Promise<TicketEntity> {
    await lockActiveUser(manager, userId);
    await this.consumeTicketQuota(manager, userId);
    const address = addressId ? await this.addresses.getAddress(manager, userId, addressId) : null;
    const now = this.clock.now();
    const ticket = manager.create(TicketEntity, {
      id,
      userId,
      text,
      status: 'open',
      recordType: recordId ? await getAttachedRecordType(manager, userId, recordId) : null,
      recordId: recordId ?? null,
      addressId: address?.id ?? null,
      messageCount: 0,
      statusChangedAt: now,
      createdAt: now,
    });
    await manager.insert(TicketEntity, ticket);
    await this.messages.appendMessage(manager, ticket, { id: randomUUID(), text, photoIds });
    return ticket;
  }

  private async insertMessage(
    manager: EntityManager,
    userId: string,
    ticketId: string,
    message: SendMessageRequest & { id: string },
  ): Promise<TicketMessage> {
    await lockActiveUser(manager, userId);
    await this.quotas.consumeQuota(manager, userId, 'chat_message');
    const ticket = await this.ticketStatus.lockTicket(manager, { id: ticketId, userId });
    if (ticket.status === 'closed') {
      await this.consumeTicketQuota(manager, userId);
    }
    if (ticket.status !== 'open') {
      await this.ticketStatus.changeStatus(manager, [ticket], 'open', {
        type: 'resident',
        id: userId,
      });
    }
    return this.messages.appendMessage(manager, ticket, message);
  }

  private consumeTicketQuota(manager: EntityManager, userId: string): Promise<void> {
    const now = this.clock.now();
    const filters = [...buildStatusFilters('open', now), ...buildStatusFilters('answered', now)];
    const where = filters.map((filter) => ({ ...filter, userId }));
    return this.quotas.consumeQuota(manager, userId, 'support_ticket', () =>
      manager.countBy(TicketEntity, where),
    );
  }
}
