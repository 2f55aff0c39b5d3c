import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { type ClothesPickupEntity, OPEN_PICKUP_SQL } from './clothes-pickup.entity.ts';

/** Tells a resident, once for each date, that no partner has claimed their pickup. */
@Injectable()
export class ClothesScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'notify_unclaimed_pickups',
      frequency: 'minutely',
      run: () => this.notifyResidents(),
    });
  }

  private notifyResidents(): Promise<void> {
    const today = getSeoulDate(this.clock.now());
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const pickups = await queryRows<Pick<ClothesPickupEntity, 'id' | 'userId' | 'pickupDate'>>(
        manager,
        `UPDATE clothes_pickups SET "isUnclaimedNoticeSent" = true
         WHERE id = ANY(ARRAY(
           SELECT id FROM clothes_pickups
           WHERE ${OPEN_PICKUP_SQL} AND NOT "isUnclaimedNoticeSent" AND "pickupDate" <= $1
           LIMIT $2 FOR UPDATE SKIP LOCKED
         ))
         RETURNING id, "userId", "pickupDate"`,
        [today, batchSize],
      );
      await this.notifications.notifyUsers(
        manager,
        pickups.map(({ id, userId, pickupDate }) => ({
          userId,
          type: 'clothes_unclaimed',
          recordType: 'clothes_pickup',
          recordId: id,
          params: { date: pickupDate },
        })),
      );
      return pickups.length;
    });
  }
}
