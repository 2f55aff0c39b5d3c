import type { ReschedulePickupRequest } from '@holgabun/contracts/clothes/clothes';
import { type ClothesEvent, isPickupClaimable } from '@holgabun/contracts/clothes/clothes-rules';
import {
  getCollectionDateRange,
  getPickupDateRange,
  getPickupDeadline,
} from '@holgabun/contracts/common/pickup-dates';
import { Injectable } from '@nestjs/common';
import { type EntityManager, IsNull } from 'typeorm';
import { assertTimeWindowOpen } from '../../partners/accounts/time-window-checks.ts';
import { NewJobAlertsService } from '../../partners/job-board/new-job-alerts.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import {
  type Actor,
  type NewStatusChange,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { assertPickupDate } from '../pickup-dates.ts';
import { CLOTHES_LIFECYCLE, ClothesPickupEntity } from './clothes-pickup.entity.ts';

/** The status changes that residents, partners and operators share. Each takes a locked pickup. */
@Injectable()
export class ClothesStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly newJobAlerts: NewJobAlertsService,
    private readonly notifier: TradeNotifier,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  lockPickup(
    manager: EntityManager,
    where: { id: string; userId?: string; partnerId?: string },
  ): Promise<ClothesPickupEntity> {
    return lockRecord(manager, ClothesPickupEntity, where, 'clothes pickup');
  }

  /** Changes the partner or the date of a booked pickup, and restarts its deadlines. */
  async changeBooking(
    manager: EntityManager,
    pickup: ClothesPickupEntity,
    event: NewStatusChange<ClothesEvent>,
    changes: Partial<
      Pick<ClothesPickupEntity, 'partnerId' | 'threadId' | 'pickupDate' | 'pickupWindow'>
    >,
  ): Promise<void> {
    assertStatus(pickup.status, 'booked');
    Object.assign(pickup, changes);
    pickup.pickupDeadlineAt = pickup.partnerId
      ? getPickupDeadline(pickup.pickupDate, pickup.pickupWindow)
      : null;
    await manager.update(ClothesPickupEntity, pickup.id, {
      ...changes,
      pickupDeadlineAt: pickup.pickupDeadlineAt,
      isMissedNoticeSent: false,
      isUnclaimedNoticeSent: false,
    });
    await this.statusHistory.recordChange(manager, [pickup.id], event);
  }

  /** An assigned partner keeps the pickup, and can release it. Without one, the region is alerted. */
  async reschedulePickup(
    manager: EntityManager,
    pickup: ClothesPickupEntity,
    { pickupDate, pickupWindow = null }: ReschedulePickupRequest,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    const now = this.clock.now();
    const range = pickup.partnerId ? getCollectionDateRange(now) : getPickupDateRange(now);
    assertPickupDate('pickupDate', pickupDate, range);
    assertTimeWindowOpen('pickupWindow', pickupDate, pickupWindow, now);
    await this.changeBooking(
      manager,
      pickup,
      { status: 'rescheduled', actor, reason },
      { pickupDate, pickupWindow },
    );
    await this.notifier.notifyOtherParties(manager, pickup, actor, { type: 'clothes_rescheduled' });
    await this.alertPartners(manager, pickup);
  }

  async cancelPickup(
    manager: EntityManager,
    pickup: ClothesPickupEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, CLOTHES_LIFECYCLE, [pickup], {
      status: 'cancelled',
      actor,
      reason,
      fields: { pickupDeadlineAt: null },
    });
    await this.notifier.notifyBuyer(manager, pickup, { type: 'clothes_cancelled' });
    if (actor.type === 'operator') {
      await this.notifier.notifySeller(manager, pickup, { type: 'clothes_cancelled' });
    }
  }

  /** Returns the pickup to the job board. */
  async releasePickup(
    manager: EntityManager,
    pickup: ClothesPickupEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    const releasedPartnerId = pickup.partnerId;
    await this.changeBooking(
      manager,
      pickup,
      { status: 'released', actor, reason },
      { partnerId: null, threadId: null },
    );
    await this.notifier.notifyOtherParties(manager, pickup, actor, { type: 'clothes_released' });
    await this.alertPartners(manager, pickup, releasedPartnerId);
  }

  /** Does nothing unless a partner can claim the pickup. */
  async alertPartners(
    manager: EntityManager,
    pickup: ClothesPickupEntity,
    releasedPartnerId?: string | null,
  ): Promise<void> {
    if (isPickupClaimable(pickup, this.clock.now())) {
      const { id, userId, districtCode } = pickup;
      await this.newJobAlerts.enqueueAlerts(manager, {
        kind: 'clothes',
        jobId: id,
        userId,
        districtCode,
        excludedPartnerId: releasedPartnerId ?? undefined,
        params: pickup.getSubject(),
      });
    }
  }

  async cancelUnclaimedPickups(manager: EntityManager, userId: string): Promise<void> {
    const pickups = await manager.find(ClothesPickupEntity, {
      where: { userId, status: 'booked', partnerId: IsNull() },
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    for (const pickup of pickups) {
      await this.cancelPickup(manager, pickup, SYSTEM_ACTOR);
    }
  }
}
