import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { TradeNotifier } from './trade-notifier.service.ts';
import { TradeRegistry } from './trade-registry.service.ts';
import type { Trade } from './trade.ts';

/** Notifies both parties of a trade, once for each `pickupDeadlineAt` that passes. */
@Injectable()
export class MissedPickupsScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifier: TradeNotifier,
    private readonly statusHistory: StatusHistoryService,
    private readonly trades: TradeRegistry,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'notify_missed_pickups',
      frequency: 'minutely',
      run: async () => {
        for (const { entity } of this.trades.listHandlers()) {
          await this.notifyParties(entity);
        }
      },
    });
  }

  private notifyParties(entity: new () => Trade): Promise<void> {
    const now = this.clock.now();
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const trades = await manager.find(entity, {
        where: { pickupDeadlineAt: LessThanOrEqual(now), isMissedNoticeSent: false },
        take: batchSize,
        lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
      });
      for (const trade of trades) {
        await manager.update(entity, trade.id, { isMissedNoticeSent: true });
        await this.statusHistory.recordChange(manager, [trade.id], {
          status: 'missed',
          actor: SYSTEM_ACTOR,
          occurredAt: trade.pickupDeadlineAt ?? now,
        });
        await this.notifier.notifyBuyer(manager, trade, { type: 'assignment_overdue' });
      }
      await this.notifier.notifySellers(manager, trades, { type: 'pickup_missed' });
      return trades.length;
    });
  }
}
