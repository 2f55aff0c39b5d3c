import { hasTimeForOption } from '@holgabun/contracts/disposal-plans/plan-rules';
import type {
  CarryOutAccess,
  CheckOffRequest,
  DisposalPlan,
  OfferLineRequest,
  RecordPlan,
} from '@holgabun/contracts/disposal-plans/plans';
import { canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import { canRescheduleOrder } from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { PaymentsService } from '../../billing/payments/payments.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import { assertStatus, assertTransition } from '../../platform/status-history/transitions.ts';
import { OrderDatesService } from '../../services/orders/order-dates.service.ts';
import { toOrder } from '../../services/orders/order-responses.ts';
import { OrderStatusService } from '../../services/orders/order-status.service.ts';
import { DisposalPlanEntity, PLAN_LIFECYCLE, PlanRecordEntity } from './disposal-plan.entity.ts';
import { OfferChangesService } from './offer-changes.service.ts';
import { isItemAvailable } from './offer-rules.ts';
import { isCarryOutMissing, PlanCarryOutService } from './plan-carry-out.service.ts';
import { PlanCreationService } from './plan-creation.service.ts';
import { PlanDatesService } from './plan-dates.service.ts';
import { toDisposalPlan } from './plan-responses.ts';
import {
  findRecord,
  getItemStatus,
  getPlanDates,
  listItemLines,
  type PlanState,
} from './plan-state.ts';
import { lockUserPlans, PlanStore } from './plan-store.service.ts';
import { PlanSyncService } from './plan-sync.service.ts';

type PlanAction = (manager: EntityManager, state: PlanState, actor: Actor) => Promise<void>;

/** The resident's reads and actions. Each syncs the plan first, so none waits for a job. */
@Injectable()
export class DisposalPlansService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly carryOut: PlanCarryOutService,
    private readonly clock: Clock,
    private readonly creation: PlanCreationService,
    private readonly offerChanges: OfferChangesService,
    private readonly orderDates: OrderDatesService,
    private readonly orderStatus: OrderStatusService,
    private readonly payments: PaymentsService,
    private readonly photos: PhotosService,
    private readonly planDates: PlanDatesService,
    private readonly store: PlanStore,
    private readonly sync: PlanSyncService,
  ) {}

  getPlan(userId: string, id: string): Promise<DisposalPlan> {
    return this.runAction(userId, id);
  }

  async findPlanOfRecord(userId: string, recordId: string): Promise<RecordPlan> {
    const { manager } = this.dataSource;
    const link = await manager.findOneBy(PlanRecordEntity, { recordId });
    const isOwn = link && (await manager.existsBy(DisposalPlanEntity, { id: link.planId, userId }));
    return { plan: isOwn ? await this.getPlan(userId, link.planId) : null };
  }

  /** An order that cannot be rescheduled keeps its date. */
  moveDeadline(userId: string, id: string, deadlineDate: string): Promise<DisposalPlan> {
    return this.runAction(userId, id, async (manager, state, actor) => {
      const { plan, order } = state;
      assertStatus(plan.status, 'active');
      this.planDates.assertDeadline(deadlineDate);
      Object.assign(plan, { deadlineDate, isFromOrder: false });
      if (order && canRescheduleOrder(toOrder(order, this.clock.now()))) {
        const putOutDate = await this.planDates.getPutOutDate(manager, plan.address, deadlineDate);
        if (putOutDate !== order.putOutDate) {
          await this.orderDates.rescheduleOrder(manager, order, putOutDate, actor);
        }
      }
      await this.offerChanges.moveLatePickups(manager, state, actor);
      await this.carryOut.moveRequest(manager, state);
    });
  }

  checkOffItem(userId: string, id: string, request: CheckOffRequest): Promise<DisposalPlan> {
    return this.runAction(userId, id, async (_manager, { plan, items }) => {
      const item = items.find((candidate) => candidate.id === request.itemId);
      if (!item) {
        throw new NotFoundError('disposal plan item', request.itemId);
      }
      if (plan.status !== 'completed') {
        assertStatus(plan.status, 'active');
      }
      item.isCheckedOff = request.isCheckedOff;
    });
  }

  /** For a plan that started without carry-out, or whose request has ended. */
  requestCarryOut(userId: string, id: string, access: CarryOutAccess): Promise<DisposalPlan> {
    return this.runAction(userId, id, async (manager, state) => {
      assertStatus(state.plan.status, 'active');
      if (findRecord(state, state.plan.carryOutId)?.isActive) {
        throw new InvalidStatusError(`disposal plan ${id} already has a carry-out request`);
      }
      Object.assign(state.plan, { carryOutAccess: access, carryOutId: null });
      if (!isCarryOutMissing(state, this.clock.now())) {
        const message = `disposal plan ${id} has no item or no date left for a carry-out`;
        throw new ApiError('PLAN_OPTION_UNAVAILABLE', message);
      }
      await this.sync.createMissingRecords(manager, state);
    });
  }

  cancelPlan(userId: string, id: string): Promise<DisposalPlan> {
    return this.runAction(userId, id, async (manager, state, actor) => {
      const { plan, order } = state;
      assertTransition(PLAN_LIFECYCLE.transitions, plan.status, 'cancelled');
      await this.offerChanges.closeOffers(manager, state, actor);
      await this.carryOut.cancelRequest(manager, state, actor);
      if (order?.status === 'pending_payment') {
        await this.orderStatus.deleteUnpaidOrders(manager, [order]);
        state.order = null;
      } else if (order && canAmendOrder(order)) {
        await this.orderStatus.cancelOrder(manager, order, actor);
      }
      await this.sync.changeStatus(manager, state, 'cancelled', actor);
    });
  }

  /** Posts a line of a paid order until its put-out date. An order without a plan gets one. */
  offerLine(userId: string, { orderId, lineId }: OfferLineRequest): Promise<DisposalPlan> {
    return this.dataSource.transaction(async (manager) => {
      await lockUserPlans(manager, userId);
      const order = await this.orderStatus.lockOrder(manager, { id: orderId, userId });
      if (!canAmendOrder(order)) {
        throw new InvalidStatusError(`status must be paid or scheduled, received ${order.status}`);
      }
      const link = await manager.findOneBy(PlanRecordEntity, { recordId: orderId });
      const id = link?.planId ?? (await this.creation.insertPlanForOrder(manager, order));
      return this.applyAction(manager, { id, userId }, (_manager, state) =>
        this.postLine(manager, state, lineId),
      );
    });
  }

  private async postLine(manager: EntityManager, state: PlanState, lineId: string): Promise<void> {
    const { plan, order } = state;
    const line = order?.lines.find(({ id }) => id === lineId);
    const item = line && state.items.find((other) => listItemLines(state, other).includes(line));
    if (!item) {
      throw new NotFoundError('order line', lineId);
    }
    if (getItemStatus(state, item) === 'offered') {
      return;
    }
    const hasTime = hasTimeForOption('share', getPlanDates(state), this.clock.now());
    if (!hasTime || !isItemAvailable(state, item)) {
      const message = `order line ${lineId} is collected, or its put-out date has begun`;
      throw new ApiError('PLAN_OPTION_UNAVAILABLE', message);
    }
    const photoIds = item.photoIds.length > 0 ? item.photoIds : line.photoIds;
    await this.photos.attachPhotos(manager, plan.userId, photoIds, plan.id);
    Object.assign(item, { optionType: 'share', recordId: null, photoIds });
    await this.sync.createMissingRecords(manager, state);
  }

  private runAction(userId: string, id: string, action?: PlanAction): Promise<DisposalPlan> {
    return this.dataSource.transaction((manager) =>
      this.applyAction(manager, { id, userId }, action),
    );
  }

  private async applyAction(
    manager: EntityManager,
    where: { id: string; userId: string },
    action?: PlanAction,
  ): Promise<DisposalPlan> {
    const finalState = await this.store.changePlan(manager, where, async (state) => {
      await this.sync.syncPlan(manager, state);
      if (action) {
        await action(manager, state, { type: 'resident', id: where.userId });
        await this.store.reloadRecords(manager, state);
        await this.sync.syncPlan(manager, state);
      }
    });
    return this.buildResponse(manager, finalState);
  }

  private async buildResponse(manager: EntityManager, state: PlanState): Promise<DisposalPlan> {
    const { order, items } = state;
    const photoIds = items.flatMap((item) => item.photoIds);
    return toDisposalPlan(state, {
      photosById: await this.photos.findPhotosById(manager, photoIds),
      pendingPayment:
        order?.status === 'pending_payment'
          ? await this.payments.findPendingPayment(manager, order.id)
          : null,
      transactions: order ? await this.payments.listTransactions(manager, order.id) : [],
      now: this.clock.now(),
    });
  }
}
