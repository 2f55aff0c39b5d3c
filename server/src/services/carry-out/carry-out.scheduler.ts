import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, In, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { CarryOutNotifier } from './carry-out-notifier.service.ts';
import { CARRY_OUT_LIFECYCLE, CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';

@Injectable()
export class CarryOutScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifier: CarryOutNotifier,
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
    const requests = await manager.find(CarryOutRequestEntity, {
      where: { status: In(['open', 'quoted']), expiresAt: LessThanOrEqual(this.clock.now()) },
      take: batchSize,
      lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
    });
    await this.statusHistory.changeStatus(manager, CARRY_OUT_LIFECYCLE, requests, {
      status: 'expired',
      actor: SYSTEM_ACTOR,
      getOccurredAt: (request) => request.expiresAt,
    });
    await this.notifier.notifyResidents(manager, requests, 'carry_out_expired');
    return requests.length;
  }
}
