import { type ClothesEvent } from '@holgabun/contracts/clothes/clothes-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { lockRecord } from '../../platform/database/locks.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import {
  type Actor,
  type NewStatusChange,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { CLOTHES_LIFECYCLE, ClothesPickupEntity } from './clothes-pickup.entity.ts';

/** The status changes that residents, partners and the system share. Each takes a locked pickup. */
@Injectable()
export class ClothesStatusService {
  constructor(
    private readonly notifier: TradeNotifier,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  lockPickup(
    manager: EntityManager,
    where: { id: string; userId?: string; partnerId?: string },
  ): Promise<ClothesPickupEntity> {
    return lockRecord(manager, ClothesPickupEntity, where, 'clothes pickup');
  }

  /** Changes the partner or the date of a booked pickup, after which it can be unclaimed again. */
  async changeBooking(
    manager: EntityManager,
    pickup: ClothesPickupEntity,
    event: NewStatusChange<ClothesEvent>,
    fields: Partial<ClothesPickupEntity>,
  ): Promise<void> {
    assertStatus(pickup.status, 'booked');
    await manager.update(ClothesPickupEntity, pickup.id, {
      ...fields,
      isUnclaimedNoticeSent: false,
    });
    await this.statusHistory.recordChange(manager, [pickup.id], event);
  }

  async cancelPickup(
    manager: EntityManager,
    pickup: ClothesPickupEntity,
    actor: Actor,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, CLOTHES_LIFECYCLE, [pickup], {
      status: 'cancelled',
      actor,
    });
    await this.notifier.notifyBuyer(manager, pickup, {
      type: 'clothes_cancelled',
      params: { date: pickup.pickupDate },
    });
  }

  /** Returns the pickup to the job board. */
  async releasePickup(
    manager: EntityManager,
    pickup: ClothesPickupEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    await this.changeBooking(
      manager,
      pickup,
      { status: 'released', actor, reason },
      { partnerId: null },
    );
    await this.notifier.notifySeller(manager, pickup, { type: 'clothes_released' });
  }
}
