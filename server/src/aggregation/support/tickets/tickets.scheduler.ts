import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { TICKET_TIMEOUT_DAYS, type TicketStatus } from '@holgabun/contracts/support/tickets';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { NotificationsService } from '../../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { processInBatches } from '../../../platform/database/batches.ts';
import { JobsService } from '../../../platform/queue/jobs.service.ts';
import { SYSTEM_ACTOR } from '../../../platform/status-history/status-history.service.ts';
import { buildNotificationParams } from './ticket-responses.ts';
import { TicketStatusService } from './ticket-status.service.ts';
import { TicketEntity } from './ticket.entity.ts';

// Three years with a leap day, as for other records of consumer complaints.
const CLOSED_TICKET_RETENTION_DAYS = 1096;

/** Closes the tickets that nobody closes, and deletes old closed ones. */
@Injectable()
export class TicketsScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly ticketStatus: TicketStatusService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'apply_ticket_timeouts',
      frequency: 'hourly',
      run: () => this.applyTimeouts(),
    });
  }

  private async applyTimeouts(): Promise<void> {
    await this.processIdleTickets('open', TICKET_TIMEOUT_DAYS.open, (manager, tickets) =>
      this.expireTickets(manager, tickets),
    );
    await this.processIdleTickets('answered', TICKET_TIMEOUT_DAYS.answered, (manager, tickets) =>
      this.ticketStatus.changeStatus(manager, tickets, 'closed', SYSTEM_ACTOR),
    );
    await this.processIdleTickets('closed', CLOSED_TICKET_RETENTION_DAYS, (manager, tickets) =>
      this.ticketStatus.deleteTickets(manager, tickets),
    );
  }

  private async expireTickets(manager: EntityManager, tickets: TicketEntity[]): Promise<void> {
    await this.ticketStatus.changeStatus(manager, tickets, 'closed', SYSTEM_ACTOR);
    await this.notifications.notifyUsers(
      manager,
      tickets.map((ticket) => ({
        userId: ticket.userId,
        type: 'support_ticket_expired',
        recordType: 'support_ticket',
        recordId: ticket.id,
        params: buildNotificationParams(ticket),
      })),
    );
  }

  private processIdleTickets(
    status: TicketStatus,
    idleDays: number,
    processTickets: (manager: EntityManager, tickets: TicketEntity[]) => Promise<void>,
  ): Promise<void> {
    const statusChangedAt = LessThanOrEqual(addDuration(this.clock.now(), -idleDays * DAY_MS));
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const tickets = await manager.find(TicketEntity, {
        where: { status, statusChangedAt },
        take: batchSize,
        lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
      });
      await processTickets(manager, tickets);
      return tickets.length;
    });
  }
}
