import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { processInBatches } from '../../../platform/database/batches.ts';
import { JobsService } from '../../../platform/queue/jobs.service.ts';
import { TicketStatusService } from './ticket-status.service.ts';
import { buildTimedOutFilters } from './ticket-timeouts.ts';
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
    const now = this.clock.now();
    await this.processTickets(buildTimedOutFilters(now), async (manager, tickets) => {
      for (const ticket of tickets) {
        await this.ticketStatus.applyTimeout(manager, ticket);
      }
    });
    const statusChangedAt = LessThanOrEqual(
      addDuration(now, -CLOSED_TICKET_RETENTION_DAYS * DAY_MS),
    );
    await this.processTickets([{ status: 'closed', statusChangedAt }], (manager, tickets) =>
      this.ticketStatus.deleteTickets(manager, tickets),
    );
  }

  private processTickets(
    where: FindOptionsWhere<TicketEntity>[],
    processBatch: (manager: EntityManager, tickets: TicketEntity[]) => Promise<void>,
  ): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const tickets = await manager.find(TicketEntity, {
        where,
        take: batchSize,
        lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
      });
      await processBatch(manager, tickets);
      return tickets.length;
    });
  }
}
