import {
  addCalendarDays,
  getSeoulDate,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import type { PLAN_NOTIFICATION_TYPES } from '@holgabun/contracts/disposal-plans/codes';
import type { PlanStatus } from '@holgabun/contracts/disposal-plans/plan-rules';
import { isOrderCancelled } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import {
  type Actor,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { PLAN_LIFECYCLE, type PlanItemEntity } from './disposal-plan.entity.ts';
import { matchOrderLines } from './line-matching.ts';
import { OfferChangesService } from './offer-changes.service.ts';
import { OfferCreationService } from './offer-creation.service.ts';
import { findMissingOffer } from './offer-rules.ts';
import { isCarryOutMissing, PlanCarryOutService } from './plan-carry-out.service.ts';
import { PlanRefundsService } from './plan-refunds.service.ts';
import { findRecord, getStartedStatus, type PlanState } from './plan-state.ts';
import { PlanStore } from './plan-store.service.ts';

/**
 * Synchronizes a plan with the current state of its records. It reads no events, so a repeated,
 * late or reordered call has the same result.
 */
@Injectable()
export class PlanSyncService {
  constructor(
    private readonly carryOut: PlanCarryOutService,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly offerChanges: OfferChangesService,
    private readonly offerCreation: OfferCreationService,
    private readonly photos: PhotosService,
    private readonly refunds: PlanRefundsService,
    private readonly statusHistory: StatusHistoryService,
    private readonly store: PlanStore,
  ) {}

  async syncPlan(manager: EntityManager, state: PlanState): Promise<void> {
    const { plan, order } = state;
    if (plan.status === 'pending_payment' && order?.status !== 'pending_payment') {
      const paidStatus = order && isOrderCancelled(order) ? 'cancelled' : 'active';
      await this.changeStatus(manager, state, order ? paidStatus : 'expired');
    }
    if (plan.status !== 'active' && plan.status !== 'completed') {
      return;
    }
    if (plan.isFromOrder && order) {
      plan.deadlineDate = order.putOutDate;
    }
    matchOrderLines(state);
    await this.offerChanges.updateOffers(manager, state);
    await this.refunds.refundGoneItems(manager, state);
    await this.carryOut.removeGoneItems(manager, state);
    await this.attemptMissingRecords(manager, state);
    await this.changeStatus(manager, state, getStartedStatus(state, this.clock.now()));
  }

  /** Throws the error of the first service that refuses a record. It does not reload `recordsById`. */
  async createMissingRecords(manager: EntityManager, state: PlanState): Promise<void> {
    if (!this.hasMissingRecords(state)) {
      return;
    }
    await lockUnsuspendedUser(manager, state.plan.userId);
    await this.offerCreation.createOffers(manager, state);
    if (isCarryOutMissing(state, this.clock.now())) {
      await this.carryOut.createRequest(manager, state);
    }
  }

  async changeStatus(
    manager: EntityManager,
    state: PlanState,
    status: PlanStatus,
    actor: Actor = SYSTEM_ACTOR,
  ): Promise<void> {
    const { plan } = state;
    // Every deadline of a started plan is a midnight in Seoul.
    const nextMidnight = toSeoulInstant(addCalendarDays(getSeoulDate(this.clock.now()), 1));
    plan.nextSyncAt = status === 'active' ? nextMidnight : null;
    if (status === plan.status) {
      return;
    }
    await this.statusHistory.changeStatus(manager, PLAN_LIFECYCLE, [plan], { status, actor });
    if (status === 'completed') {
      await this.notifyResident(manager, state, 'plan_completed');
    }
    if (status === 'expired') {
      await this.photos.detachPhotos(manager, [plan.id]);
    }
  }

  private hasMissingRecords(state: PlanState): boolean {
    const now = this.clock.now();
    return (
      isCarryOutMissing(state, now) ||
      state.items.some((item) => findMissingOffer(state, item, now))
    );
  }

  /**
   * Creates all of the missing records or none. After a refusal the stickers stay valid, the plan
   * can be cancelled for a refund, and each later sync tries again.
   */
  private async attemptMissingRecords(manager: EntityManager, state: PlanState): Promise<void> {
    if (!this.hasMissingRecords(state)) {
      state.plan.recordError = null;
      return;
    }
    const unsoldItems = state.items.filter(
      (item) =>
        findRecord(state, item.recordId)?.recordType === 'sale_listing' &&
        findMissingOffer(state, item, this.clock.now()),
    );
    // A rollback to the savepoint does not restore the objects, so the attempt changes a copy.
    const attempt = structuredClone(state);
    try {
      await manager.transaction((savepoint) => this.createMissingRecords(savepoint, attempt));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (!state.plan.recordError) {
        await this.notifyResident(manager, state, 'plan_records_failed');
      }
      const { code, params = {} } = error.toResponse();
      state.plan.recordError = { code, params };
      return;
    }
    Object.assign(state.plan, attempt.plan, { recordError: null });
    state.items = attempt.items;
    await this.store.reloadRecords(manager, state);
    await this.notifyResident(manager, state, 'plan_item_shared', unsoldItems);
  }

  /** Sends one notification for each of `items`. The first item stands for the whole plan. */
  private notifyResident(
    manager: EntityManager,
    state: PlanState,
    type: (typeof PLAN_NOTIFICATION_TYPES)[number],
    items: PlanItemEntity[] = state.items.slice(0, 1),
  ): Promise<void> {
    const { id: recordId, userId, address, deadlineDate } = state.plan;
    return this.notifications.notifyUsers(
      manager,
      items.map(({ name, englishName }) => ({
        userId,
        type,
        recordType: 'disposal_plan',
        recordId,
        params: {
          title: name,
          itemName: name,
          englishName: englishName ?? name,
          neighborhood: address.neighborhood,
          date: deadlineDate,
        },
      })),
    );
  }
}
