import { idSchema } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  OperatorTicket,
  OperatorTicketDetail,
  OperatorTicketQuery,
} from '@holgabun/contracts/support/operator-tickets';
import { Injectable } from '@nestjs/common';
import { EntityManager, type SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { AddressesService } from '../../../catalog/addresses/addresses.service.ts';
import { Clock } from '../../../platform/clock.ts';
import {
  cursorInstantSchema,
  decodeCursor,
  mapPage,
  toPage,
} from '../../../platform/database/pagination.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
import { findRecordLinks } from '../../record-link-queries.ts';
import { TicketNoteEntity } from './ticket-note.entity.ts';
import { toOperatorTicket, toTicketNote } from './ticket-responses.ts';
import { buildStatusFilters } from './ticket-timeouts.ts';
import { TicketEntity } from './ticket.entity.ts';

const ticketCursorSchema = z.tuple([cursorInstantSchema, idSchema]);

@Injectable()
export class OperatorTicketQueriesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly addresses: AddressesService,
    private readonly clock: Clock,
  ) {}

  async listTickets({
    cursor,
    limit,
    status,
    ...filters
  }: OperatorTicketQuery): Promise<Page<OperatorTicket>> {
    const now = this.clock.now();
    const isOldestFirst = status === 'open';
    const direction = isOldestFirst ? 'ASC' : 'DESC';
    const queryBuilder = this.selectTickets()
      .where(filters)
      .orderBy({ 'ticket.statusChangedAt': direction, 'ticket.id': direction })
      .limit(limit + 1);
    if (status) {
      queryBuilder.andWhere(buildStatusFilters(status, now));
    }
    if (cursor) {
      queryBuilder.andWhere(
        `(ticket.statusChangedAt, ticket.id) ${isOldestFirst ? '>' : '<'} (:...sortKey)`,
        {
          sortKey: decodeCursor(cursor, ticketCursorSchema),
        },
      );
    }
    const page = toPage(await queryBuilder.getMany(), limit, (ticket) => [
      ticket.statusChangedAt,
      ticket.id,
    ]);
    return mapPage(page, (ticket) => toOperatorTicket(ticket, now));
  }

  async getTicket(id: string): Promise<OperatorTicketDetail> {
    const ticket = await this.selectTickets().where({ id }).getOne();
    if (!ticket) {
      throw new NotFoundError('support ticket', id);
    }
    const { recordType, recordId } = ticket;
    const sources = recordType && recordId ? [{ type: recordType, id: recordId }] : [];
    const [record = null] = (await findRecordLinks(this.manager, sources)).values();
    const notes = await this.manager.find(TicketNoteEntity, {
      where: { ticketId: id },
      relations: { operator: true },
      order: { createdAt: 'ASC' },
    });
    return {
      ...toOperatorTicket(ticket, this.clock.now()),
      record,
      districtCodes: await this.listDistrictCodes(ticket),
      notes: notes.map(toTicketNote),
    };
  }

  private selectTickets(): SelectQueryBuilder<TicketEntity> {
    return this.manager
      .createQueryBuilder(TicketEntity, 'ticket')
      .innerJoinAndSelect('ticket.user', 'user')
      .leftJoinAndSelect('ticket.assignee', 'assignee');
  }

  private async listDistrictCodes({ userId, addressId }: TicketEntity): Promise<string[]> {
    const addresses = await this.addresses.listAllAddresses(this.manager, userId);
    const ticketAddresses = addresses.filter((address) => address.id === addressId);
    return [...new Set([...ticketAddresses, ...addresses].map((address) => address.districtCode))];
  }
}
