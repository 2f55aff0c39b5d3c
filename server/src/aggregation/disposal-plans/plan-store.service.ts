import { isDeepStrictEqual } from 'node:util';
import type { PlanRecordType } from '@holgabun/contracts/disposal-plans/plans';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { lockActiveUser } from '../../identity/users/active-user-lock.ts';
import { Clock } from '../../platform/clock.ts';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { OrderStatusService } from '../../services/orders/order-status.service.ts';
import { DisposalPlanEntity, PlanItemEntity, PlanRecordEntity } from './disposal-plan.entity.ts';
import { findRecordsById } from './plan-record-queries.ts';
import type { PlanState } from './plan-state.ts';

/**
 * Serializes every change to the plans of one user. The lock order is the user, this lock, the
 * order, and then the other records. No service waits for this lock while it holds a record.
 */
export async function lockUserPlans(manager: EntityManager, userId: string): Promise<void> {
  await lockActiveUser(manager, userId);
  await acquireAdvisoryLock(manager, `disposal_plans ${userId}`);
}

export async function linkRecords(
  manager: EntityManager,
  planId: string,
  recordType: PlanRecordType,
  recordIds: string[],
): Promise<void> {
  const links = recordIds.map((recordId) => ({ recordId, recordType, planId }));
  await manager.insert(PlanRecordEntity, links);
}

@Injectable()
export class PlanStore {
  constructor(
    private readonly clock: Clock,
    private readonly orderStatus: OrderStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async insertPlan(
    manager: EntityManager,
    plan: DisposalPlanEntity,
    items: PlanItemEntity[],
  ): Promise<void> {
    await manager.insert(DisposalPlanEntity, plan);
    await manager.insert(PlanItemEntity, items);
    if (plan.orderId) {
      await linkRecords(manager, plan.id, 'order', [plan.orderId]);
    }
    await this.statusHistory.recordChange(manager, [plan.id], {
      status: plan.status,
      actor: { type: 'resident', id: plan.userId },
    });
  }

  /** Locks and loads a plan, calls `changeState`, and saves the rows that it changed. */
  async changePlan(
    manager: EntityManager,
    where: { id: string; userId: string },
    changeState: (state: PlanState) => Promise<void>,
  ): Promise<PlanState> {
    await lockUserPlans(manager, where.userId);
    const state = await this.loadState(manager, where);
    const stored = structuredClone({ plan: state.plan, items: state.items });
    await changeState(state);

    if (!isDeepStrictEqual({ ...state.plan }, stored.plan)) {
      await manager.update(DisposalPlanEntity, where.id, state.plan);
    }
    const changedItems = state.items.filter(
      (item, index) => !isDeepStrictEqual({ ...item }, stored.items[index]),
    );
    await manager.upsert(PlanItemEntity, changedItems, ['id']);
    return state;
  }

  async reloadRecords(manager: EntityManager, state: PlanState): Promise<void> {
    state.recordsById = await findRecordsById(manager, state.plan, this.clock.now());
  }

  private async loadState(
    manager: EntityManager,
    { id, userId }: { id: string; userId: string },
  ): Promise<PlanState> {
    const plan = await manager.findOneBy(DisposalPlanEntity, { id, userId });
    if (!plan) {
      throw new NotFoundError('disposal plan', id);
    }
    const [order = null] = plan.orderId
      ? await this.orderStatus.lockOrders(manager, { id: plan.orderId })
      : [];
    const items = await manager.find(PlanItemEntity, {
      where: { planId: id },
      order: { position: 'ASC' },
    });
    const recordsById = await findRecordsById(manager, plan, this.clock.now());
    return { plan, items, order, recordsById };
  }
}
