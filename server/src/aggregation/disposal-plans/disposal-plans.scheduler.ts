import { idSchema } from '@holgabun/contracts/common/fields';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { z } from 'zod';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { DisposalPlanEntity, PlanRecordEntity } from './disposal-plan.entity.ts';
import { PlanStore } from './plan-store.service.ts';
import { PlanSyncService } from './plan-sync.service.ts';

const SYNC_PLAN_JOB = { name: 'sync_disposal_plan', payloadSchema: z.object({ planId: idSchema }) };

/** A plan has nothing to do when a record opens, which saves a query in every create request. */
const INITIAL_STATUSES = new Set(['pending', 'pending_payment', 'open', 'booked']);

/**
 * A change to a plan's record queues a sync in the transaction of that change. The job commits or
 * rolls back with it, and takes the plan's locks only after the record's lock is released.
 */
@Injectable()
export class DisposalPlansScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly realtime: RealtimeService,
    private readonly statusHistory: StatusHistoryService,
    private readonly store: PlanStore,
    private readonly sync: PlanSyncService,
  ) {}

  onModuleInit(): void {
    this.statusHistory.addChangeListener(async (manager, recordIds, status) => {
      if (!INITIAL_STATUSES.has(status)) {
        const links = await manager.findBy(PlanRecordEntity, { recordId: Any(recordIds) });
        const planIds = links.map((link) => link.planId);
        await this.enqueueSyncs(manager, planIds);
      }
    });
    this.jobs.registerQueuedJob(SYNC_PLAN_JOB, ({ planId }) => this.syncPlan(planId));
    this.jobs.registerScheduledJob({
      name: 'enqueue_due_disposal_plans',
      frequency: 'minutely',
      run: () => this.enqueueDuePlans(),
    });
  }

  private async enqueueSyncs(manager: EntityManager, planIds: string[]): Promise<void> {
    for (const planId of new Set(planIds)) {
      await this.jobs.enqueueJob(manager, SYNC_PLAN_JOB, { planId });
    }
  }

  private enqueueDuePlans(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const plans = await manager.find(DisposalPlanEntity, {
        select: { id: true },
        where: { nextSyncAt: LessThanOrEqual(this.clock.now()) },
        take: batchSize,
        lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
      });
      const planIds = plans.map((plan) => plan.id);
      await manager.update(DisposalPlanEntity, { id: Any(planIds) }, { nextSyncAt: null });
      await this.enqueueSyncs(manager, planIds);
      return plans.length;
    });
  }

  private async syncPlan(id: string): Promise<void> {
    const plan = await this.dataSource.manager.findOneBy(DisposalPlanEntity, { id });
    if (!plan) {
      return;
    }
    try {
      await this.dataSource.transaction(async (manager) => {
        await this.store.changePlan(manager, plan, (state) => this.sync.syncPlan(manager, state));
        this.realtime.publishChange(manager, [plan.userId], {
          recordType: 'disposal_plan',
          recordId: id,
        });
      });
    } catch (error) {
      // The owner's deletion request has already closed the plan and its records.
      if (!(error instanceof ApiError && error.code === 'UNAUTHENTICATED')) {
        throw error;
      }
    }
  }
}
