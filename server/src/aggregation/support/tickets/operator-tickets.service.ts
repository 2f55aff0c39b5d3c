import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import type {
  AnswerTicketRequest,
  CloseTicketRequest,
} from '@holgabun/contracts/support/operator-tickets';
import type { TicketMessage } from '@holgabun/contracts/support/tickets';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../../catalog/addresses/addresses.service.ts';
import { FeesService } from '../../../catalog/fees/fees.service.ts';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { UsersService } from '../../../identity/users/users.service.ts';
import { NotificationsService } from '../../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { ApiError, FieldRuleError, InvalidStatusError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { TicketMessagesService } from './ticket-messages.service.ts';
import { TicketNoteEntity } from './ticket-note.entity.ts';
import { buildNotificationParams } from './ticket-responses.ts';
import { TicketStatusService } from './ticket-status.service.ts';
import { TicketEntity } from './ticket.entity.ts';

interface TicketAccess {
  operatorId: string;
  ticketId: string;
}

/** Refuses an operator who is not the assignee, or who has not seen the latest message. */
function assertCurrentView(
  ticket: TicketEntity,
  operatorId: string,
  { lastSequenceNo = ticket.messageCount }: CloseTicketRequest,
): void {
  if (ticket.assigneeId !== null && ticket.assigneeId !== operatorId) {
    throw new ApiError(
      'STALE_WRITE',
      `ticket ${ticket.id} is assigned to another operator; assign it to yourself first`,
    );
  }
  if (lastSequenceNo !== ticket.messageCount) {
    throw new ApiError(
      'STALE_WRITE',
      `lastSequenceNo must be ${ticket.messageCount}, received ${lastSequenceNo}`,
    );
  }
}

@Injectable()
export class OperatorTicketsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly addresses: AddressesService,
    private readonly auditLog: AuditLogService,
    private readonly clock: Clock,
    private readonly fees: FeesService,
    private readonly messages: TicketMessagesService,
    private readonly notifications: NotificationsService,
    private readonly ticketStatus: TicketStatusService,
    private readonly users: UsersService,
  ) {}

  /** The operator who answers becomes the assignee. */
  answerTicket(
    access: TicketAccess,
    id: string,
    request: AnswerTicketRequest,
  ): Promise<TicketMessage> {
    return createIdempotentRecord(
      () =>
        this.changeTicket(access, 'answer', (manager, ticket) =>
          this.insertAnswer(manager, ticket, access.operatorId, { ...request, id }),
        ),
      () => this.messages.findMessage(id),
    );
  }

  /** Takes the ticket over if it has another assignee. */
  async assignTicket(access: TicketAccess): Promise<void> {
    await this.changeTicket(access, 'assign', (manager, { id }) =>
      manager.update(TicketEntity, id, { assigneeId: access.operatorId }),
    );
  }

  unassignTicket(access: TicketAccess): Promise<void> {
    return this.changeTicket(access, 'unassign', async (manager, ticket) => {
      assertCurrentView(ticket, access.operatorId, {});
      await manager.update(TicketEntity, ticket.id, { assigneeId: null });
    });
  }

  closeTicket(access: TicketAccess, request: CloseTicketRequest): Promise<void> {
    return this.changeTicket(access, 'resolve', async (manager, ticket) => {
      assertCurrentView(ticket, access.operatorId, request);
      await this.ticketStatus.changeStatus(manager, [ticket], 'closed', {
        type: 'operator',
        id: access.operatorId,
      });
    });
  }

  async addNote(access: TicketAccess, id: string, text: string): Promise<void> {
    const note = { ...access, id, text, createdAt: this.clock.now() };
    await createIdempotentRecord<unknown>(
      () =>
        this.changeTicket(access, 'add_note', (manager) => manager.insert(TicketNoteEntity, note)),
      () => this.dataSource.manager.findOneBy(TicketNoteEntity, { id }),
    );
  }

  private async insertAnswer(
    manager: EntityManager,
    ticket: TicketEntity,
    operatorId: string,
    { id, text, feeItemId, lastSequenceNo }: AnswerTicketRequest & { id: string },
  ): Promise<TicketMessage> {
    const { userId } = ticket;
    assertCurrentView(ticket, operatorId, { lastSequenceNo });
    if ((await this.users.getUserEntity(manager, userId)).deletionRequestedAt) {
      throw new InvalidStatusError(`the user of ticket ${ticket.id} requested deletion`);
    }
    const feeItem = feeItemId ? await this.getSuggestedFeeRow(manager, userId, feeItemId) : null;
    if (ticket.status !== 'answered') {
      await this.ticketStatus.changeStatus(manager, [ticket], 'answered', {
        type: 'operator',
        id: operatorId,
      });
    }
    await manager.update(TicketEntity, ticket.id, {
      assigneeId: operatorId,
      statusChangedAt: this.clock.now(),
    });
    await this.notifications.notifyUsers(manager, [
      {
        userId,
        type: 'support_ticket_answered',
        recordType: 'support_ticket',
        recordId: ticket.id,
        params: buildNotificationParams(ticket),
      },
    ]);
    return this.messages.appendMessage(manager, ticket, { id, operatorId, text, feeItem });
  }

  private async getSuggestedFeeRow(
    manager: EntityManager,
    userId: string,
    feeItemId: string,
  ): Promise<FeeRow> {
    const row = await this.fees.findRow(manager, feeItemId);
    const addresses = await this.addresses.listAllAddresses(manager, userId);
    if (!row || !addresses.some(({ districtCode }) => districtCode === row.districtCode)) {
      throw new FieldRuleError(
        'feeItemId',
        'FEE_ITEM_UNAVAILABLE',
        'feeItemId must name a row of a district in which the user has an address',
      );
    }
    return row;
  }

  private changeTicket<Result>(
    { operatorId, ticketId }: TicketAccess,
    action: AuditAction,
    applyChange: (manager: EntityManager, ticket: TicketEntity) => Promise<Result>,
  ): Promise<Result> {
    return this.dataSource.transaction(async (manager) => {
      const result = await applyChange(
        manager,
        await this.ticketStatus.lockTicket(manager, { id: ticketId }),
      );
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: 'support_ticket',
        targetId: ticketId,
      });
      return result;
    });
  }
}
