import type {
  ClothesAssignment,
  CorrectWeightRequest,
  WeighClothesRequest,
} from '@holgabun/contracts/clothes/clothes';
import {
  calculateClothesPayout,
  isPickupClaimable,
} from '@holgabun/contracts/clothes/clothes-rules';
import { parseGrams, toKilograms } from '@holgabun/contracts/common/weight';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import type { PayoutEntity } from '../../partners/payouts/payout.entity.ts';
import { TradePartiesService } from '../../partners/payouts/trade-parties.service.ts';
import { TradeRegistry } from '../../partners/payouts/trade-registry.service.ts';
import { Clock } from '../../platform/clock.ts';
import { InvalidStatusError } from '../../platform/http/api-error.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { SuspensionRegistry } from '../../partners/accounts/suspension-registry.service.ts';
import { PayoutsService } from '../../partners/payouts/payouts.service.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import {
  type Actor,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { assertPickupDateReached } from '../pickup-dates.ts';
import {
  CLOTHES_LIFECYCLE,
  CLOTHES_PAYMENT_LIFECYCLE,
  ClothesPickupEntity,
} from './clothes-pickup.entity.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';
import { ClothesStatusService } from './clothes-status.service.ts';

/** The partner's actions. */
@Injectable()
export class ClothesAssignmentsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly clothesStatus: ClothesStatusService,
    private readonly notifier: TradeNotifier,
    private readonly parties: TradePartiesService,
    private readonly partners: PartnersService,
    private readonly payouts: PayoutsService,
    private readonly photos: PhotosService,
    private readonly queries: ClothesQueriesService,
    private readonly suspensions: SuspensionRegistry,
    private readonly statusHistory: StatusHistoryService,
    private readonly trades: TradeRegistry,
  ) {}

  onModuleInit(): void {
    this.suspensions.registerHandler('clothes', (manager, partnerId) =>
      this.releasePartnerAssignments(manager, partnerId),
    );
    this.trades.registerHandler('clothes_pickup', {
      entity: ClothesPickupEntity,
      setPaid: (...parameters) => this.setPaid(...parameters),
    });
  }

  async claimAssignment(userId: string, id: string): Promise<ClothesAssignment> {
    await this.dataSource.transaction(async (manager) => {
      await lockUnsuspendedUser(manager, userId);
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'clothes');
      const pickup = await this.clothesStatus.lockPickup(manager, { id });
      await this.partners.assertJobVisible(manager, partner, pickup);
      if (!isPickupClaimable(pickup, this.clock.now())) {
        throw new InvalidStatusError(`clothes pickup ${id} is claimed, cancelled or past its date`);
      }
      await this.clothesStatus.changeBooking(
        manager,
        pickup,
        { status: 'claimed', actor: { type: 'partner', id: userId } },
        {
          partnerId: partner.id,
          threadId: await this.parties.openThread(manager, pickup, partner),
        },
      );
      await this.notifier.notifySeller(manager, pickup, { type: 'clothes_claimed' });
    });
    return this.queries.getAssignment(userId, id);
  }

  async weighClothes(
    userId: string,
    id: string,
    { actualKg, photoIds }: WeighClothesRequest,
  ): Promise<ClothesAssignment> {
    await this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'clothes');
      const pickup = await this.clothesStatus.lockPickup(manager, { id, partnerId: partner.id });
      assertPickupDateReached(pickup.pickupDate, this.clock.now());
      const actualGrams = parseGrams(actualKg);
      const amountKrw = calculateClothesPayout(actualGrams, pickup.ratePerKg);
      await this.statusHistory.changeStatus(manager, CLOTHES_LIFECYCLE, [pickup], {
        status: 'collected',
        actor: { type: 'partner', id: userId },
        fields: {
          actualGrams,
          payoutKrw: amountKrw,
          scalePhotoIds: photoIds,
          pickupDeadlineAt: null,
          collectedAt: this.clock.now(),
        },
      });
      await this.photos.attachPhotos(manager, userId, photoIds, id);
      await this.notifier.notifySeller(manager, pickup, {
        type: 'clothes_weighed',
        params: { actualKg: toKilograms(actualGrams), amountKrw },
      });
      await this.payouts.createPayout(manager, pickup, partner.id, amountKrw);
    });
    return this.queries.getAssignment(userId, id);
  }

  async correctWeight(
    userId: string,
    id: string,
    request: CorrectWeightRequest,
  ): Promise<ClothesAssignment> {
    await this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'clothes');
      const payout = await this.payouts.lockPayout(manager, { id, partnerId: partner.id });
      await this.applyWeightCorrection(manager, payout, request, { type: 'partner', id: userId });
    });
    return this.queries.getAssignment(userId, id);
  }

  /** Changes the weight of the pickup of a locked `payout`, and returns the new amount. */
  async applyWeightCorrection(
    manager: EntityManager,
    payout: PayoutEntity,
    { actualKg, reason }: CorrectWeightRequest,
    actor: Actor,
  ): Promise<number> {
    const pickup = await this.clothesStatus.lockPickup(manager, { id: payout.id });
    const actualGrams = parseGrams(actualKg);
    const amountKrw = calculateClothesPayout(actualGrams, pickup.ratePerKg);
    await this.payouts.correctAmount(manager, payout, amountKrw, actor);
    await manager.update(ClothesPickupEntity, pickup.id, { actualGrams, payoutKrw: amountKrw });
    await this.statusHistory.recordChange(manager, [pickup.id], {
      status: 'weight_corrected',
      actor,
      reason,
    });
    await this.notifier.notifyOtherParties(manager, pickup, actor, {
      type: 'clothes_weight_corrected',
      params: {
        actualKg: toKilograms(actualGrams),
        amountKrw,
        previousAmountKrw: payout.amountKrw,
      },
    });
    return amountKrw;
  }

  async releaseAssignment(userId: string, id: string, reason: string): Promise<ClothesAssignment> {
    await this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'clothes');
      const pickup = await this.clothesStatus.lockPickup(manager, { id, partnerId: partner.id });
      await this.clothesStatus.releasePickup(
        manager,
        pickup,
        { type: 'partner', id: userId },
        reason,
      );
    });
    return this.queries.getReleasedAssignment(id);
  }

  private async setPaid(
    manager: EntityManager,
    id: string,
    isPaid: boolean,
    actor: Actor,
  ): Promise<void> {
    const pickup = await this.clothesStatus.lockPickup(manager, { id });
    await this.statusHistory.changeStatus(manager, CLOTHES_PAYMENT_LIFECYCLE, [pickup], {
      status: isPaid ? 'paid' : 'collected',
      actor,
    });
  }

  private async releasePartnerAssignments(
    manager: EntityManager,
    partnerId: string,
  ): Promise<void> {
    const pickups = await manager.find(ClothesPickupEntity, {
      where: { partnerId, status: 'booked' },
      lock: { mode: 'pessimistic_write' },
    });
    for (const pickup of pickups) {
      await this.clothesStatus.releasePickup(manager, pickup, SYSTEM_ACTOR);
    }
  }
}
