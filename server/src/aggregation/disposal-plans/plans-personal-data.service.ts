import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, In } from 'typeorm';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { DisposalPlanEntity, PLAN_LIFECYCLE, PlanItemEntity } from './disposal-plan.entity.ts';

const OPEN_STATUSES = ['pending_payment', 'active'] as const;

/** Each service closes and refunds its own records of a plan. */
@Injectable()
export class PlansPersonalDataService implements PersonalDataProvider {
  constructor(private readonly statusHistory: StatusHistoryService) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const count = await manager.countBy(DisposalPlanEntity, { userId, status: 'active' });
    return [{ recordType: 'disposal_plan', count, refundKrw: 0 }];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const plans = await manager.findBy(DisposalPlanEntity, { userId, status: In(OPEN_STATUSES) });
    await this.statusHistory.changeStatus(manager, PLAN_LIFECYCLE, plans, {
      status: 'cancelled',
      actor: SYSTEM_ACTOR,
      fields: { nextSyncAt: null },
    });
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const plans = await manager.findBy(DisposalPlanEntity, { userId });
    const planIds = plans.map((plan) => plan.id);
    await this.statusHistory.deleteChanges(manager, planIds);
    await manager.delete(DisposalPlanEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const plans = await manager.findBy(DisposalPlanEntity, { userId });
    const planIds = plans.map((plan) => plan.id);
    const items = await manager.findBy(PlanItemEntity, { planId: Any(planIds) });
    return { disposalPlans: plans, disposalPlanItems: items };
  }
}
