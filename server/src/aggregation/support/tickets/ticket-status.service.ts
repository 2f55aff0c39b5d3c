import type { TicketStatus } from '@holgabun/contracts/support/tickets';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { RealtimeService } from '../../../identity/realtime/realtime.service.ts';
import { NotificationsService } from '../../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { lockRecord } from '../../../platform/database/locks.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import {
  type Actor,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../../platform/status-history/status-history.service.ts';
import { buildNotificationParams } from './ticket-responses.ts';
import { findPassedTimeout } from './ticket-timeouts.ts';
import { TICKET_LIFECYCLE, TicketEntity } from './ticket.entity.ts';

@Injectable()
export class TicketStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly realtime: RealtimeService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Applies a passed timeout, so that the caller reads the current status. */
  async lockTicket(
    manager: EntityManager,
    where: { id: string; userId?: string },
  ): Promise<TicketEntity> {
    const ticket = await lockRecord(manager, TicketEntity, where, 'support ticket');
    await this.applyTimeout(manager, ticket);
    return ticket;
  }

  /** Closes the locked `ticket` if its timeout has passed, and notifies the user of an unanswered one. */
  async applyTimeout(manager: EntityManager, ticket: TicketEntity): Promise<void> {
    const timedOutAt = findPassedTimeout(ticket, this.clock.now());
    if (!timedOutAt) {
      return;
    }
    if (ticket.status === 'open') {
      await this.notifications.notifyUsers(manager, [
        {
          userId: ticket.userId,
          type: 'support_ticket_expired',
          recordType: 'support_ticket',
          recordId: ticket.id,
          params: buildNotificationParams(ticket),
        },
      ]);
    }
    await this.changeStatus(manager, [ticket], 'closed', SYSTEM_ACTOR, timedOutAt);
  }

  /** The caller holds the row locks of `tickets`. */
  async changeStatus(
    manager: EntityManager,
    tickets: TicketEntity[],
    status: TicketStatus,
    actor: Actor,
    occurredAt = this.clock.now(),
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, TICKET_LIFECYCLE, tickets, {
      status,
      actor,
      occurredAt,
      fields: { statusChangedAt: occurredAt },
    });
    const userIds = tickets.map((ticket) => ticket.userId);
    this.realtime.publishChange(manager, userIds, { recordType: 'support_ticket', recordId: null });
  }

  /** Also deletes their messages, notes, history and inbox entries, and detaches their photos. */
  async deleteTickets(manager: EntityManager, tickets: TicketEntity[]): Promise<void> {
    const ids = tickets.map((ticket) => ticket.id);
    await this.photos.detachPhotos(manager, ids);
    await this.statusHistory.deleteChanges(manager, ids);
    await this.notifications.deleteNotifications(manager, ids);
    await manager.delete(TicketEntity, { id: Any(ids) });
  }
}
