import { UNCLAIMED_EXPIRY_DAY_COUNT } from '@holgabun/contracts/clothes/clothes-rules';
import {
  addCalendarDays,
  getSeoulDate,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  Any,
  DataSource,
  type EntityManager,
  type FindOptionsWhere,
  IsNull,
  LessThanOrEqual,
} from 'typeorm';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { CLOTHES_LIFECYCLE, ClothesPickupEntity } from './clothes-pickup.entity.ts';

function lockOpenPickups(
  manager: EntityManager,
  batchSize: number,
  where: FindOptionsWhere<ClothesPickupEntity>,
): Promise<ClothesPickupEntity[]> {
  return manager.find(ClothesPickupEntity, {
    where: { ...where, status: 'booked', partnerId: IsNull() },
    take: batchSize,
    lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
  });
}

/** Reports each pickup that no partner has claimed by its date, and later cancels it. */
@Injectable()
export class ClothesScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifier: TradeNotifier,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'notify_unclaimed_pickups',
      frequency: 'minutely',
      run: () => this.notifyResidents(),
    });
    this.jobs.registerScheduledJob({
      name: 'expire_unclaimed_pickups',
      frequency: 'hourly',
      run: () => this.expirePickups(),
    });
  }

  private notifyResidents(): Promise<void> {
    const today = getSeoulDate(this.clock.now());
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const pickups = await lockOpenPickups(manager, batchSize, {
        isUnclaimedNoticeSent: false,
        pickupDate: LessThanOrEqual(today),
      });
      const ids = pickups.map((pickup) => pickup.id);
      await manager.update(ClothesPickupEntity, { id: Any(ids) }, { isUnclaimedNoticeSent: true });
      await this.notifier.notifySellers(manager, pickups, { type: 'clothes_unclaimed' });
      return pickups.length;
    });
  }

  private expirePickups(): Promise<void> {
    const lastExpiredDate = addCalendarDays(
      getSeoulDate(this.clock.now()),
      -UNCLAIMED_EXPIRY_DAY_COUNT,
    );
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const pickups = await lockOpenPickups(manager, batchSize, {
        isUnclaimedNoticeSent: true,
        pickupDate: LessThanOrEqual(lastExpiredDate),
      });
      await this.statusHistory.changeStatus(manager, CLOTHES_LIFECYCLE, pickups, {
        status: 'cancelled',
        actor: SYSTEM_ACTOR,
        getOccurredAt: ({ pickupDate }) =>
          toSeoulInstant(addCalendarDays(pickupDate, UNCLAIMED_EXPIRY_DAY_COUNT)),
      });
      await this.notifier.notifySellers(manager, pickups, { type: 'clothes_expired' });
      return pickups.length;
    });
  }
}
