import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import type { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';

type ExpiredRow = Pick<CarryOutRequestEntity, 'id' | 'userId' | 'date' | 'expiresAt'>;

@Injectable()
export class CarryOutScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'expire_carry_out_requests',
      frequency: 'minutely',
      run: () =>
        processInBatches(this.dataSource, (manager, batchSize) =>
          this.expireBatch(manager, batchSize),
        ),
    });
  }

  private async expireBatch(manager: EntityManager, batchSize: number): Promise<number> {
    const rows = await queryRows<ExpiredRow>(
      manager,
      `WITH overdue AS (
         SELECT id FROM carry_out_requests WHERE status IN ('open', 'quoted') AND "expiresAt" <= $1
         LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
       )
       UPDATE carry_out_requests SET status = 'expired' WHERE id IN (SELECT id FROM overdue)
       RETURNING id, "userId", date, "expiresAt"`,
      [this.clock.now(), batchSize],
    );
    const deadlines = rows.map((row) => ({ recordId: row.id, occurredAt: row.expiresAt }));
    await this.statusHistory.recordDeadlines(manager, 'expired', deadlines);
    await this.notifications.notifyUsers(
      manager,
      rows.map(({ id, userId, date }) => ({
        userId,
        type: 'carry_out_expired',
        recordType: 'carry_out',
        recordId: id,
        params: { date },
      })),
    );
    return rows.length;
  }
}
