import type { ClothesAssignment, WeighClothesRequest } from '@holgabun/contracts/clothes/clothes';
import {
  calculateClothesPayout,
  isPickupClaimable,
} from '@holgabun/contracts/clothes/clothes-rules';
import { parseGrams, toKilograms } from '@holgabun/contracts/common/weight';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { TransferRegistry } from '../../partners/payouts/transfer-registry.service.ts';
import { Clock } from '../../platform/clock.ts';
import { InvalidStatusError } from '../../platform/http/api-error.ts';
import { assertJobVisible } from '../../partners/accounts/job-visibility.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { SuspensionRegistry } from '../../partners/accounts/suspension-registry.service.ts';
import { PayoutsService } from '../../partners/payouts/payouts.service.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { CLOTHES_LIFECYCLE, ClothesPickupEntity } from './clothes-pickup.entity.ts';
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
    private readonly partners: PartnersService,
    private readonly payouts: PayoutsService,
    private readonly photos: PhotosService,
    private readonly queries: ClothesQueriesService,
    private readonly suspensions: SuspensionRegistry,
    private readonly statusHistory: StatusHistoryService,
    private readonly transfers: TransferRegistry,
  ) {}

  onModuleInit(): void {
    this.suspensions.registerHandler('clothes', (manager, partnerId) =>
      this.releasePartnerAssignments(manager, partnerId),
    );
    this.transfers.registerHandler('clothes_pickup', async (manager, id, actor) => {
      const pickup = await this.clothesStatus.lockPickup(manager, { id });
      await this.statusHistory.changeStatus(manager, CLOTHES_LIFECYCLE, [pickup], {
        status: 'paid',
        actor,
      });
    });
  }

  async claimAssignment(userId: string, id: string): Promise<ClothesAssignment> {
    await this.dataSource.transaction(async (manager) => {
      await lockUnsuspendedUser(manager, userId);
const partner = await this.partners.lockApprovedPartner(manager, userId, 'clothes');
      const pickup = await this.clothesStatus.lockPickup(manager, { id });
      assertJobVisible(partner, pickup);
      if (!isPickupClaimable(pickup, this.clock.now())) {
        throw new InvalidStatusError(`clothes pickup ${id} is claimed, cancelled or past its date`);
      }
      await this.clothesStatus.changeBooking(
        manager,
        pickup,
        { status: 'claimed', actor: { type: 'partner', id: userId } },
        { partnerId: partner.id },
      );
      await this.notifier.notifySeller(manager, pickup, {
        type: 'clothes_claimed',
        params: { date: pickup.pickupDate },
      });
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
      const actualGrams = parseGrams(actualKg);
      const amountKrw = calculateClothesPayout(actualGrams, pickup.ratePerKg);
      await this.statusHistory.changeStatus(manager, CLOTHES_LIFECYCLE, [pickup], {
        status: 'collected',
        actor: { type: 'partner', id: userId },
        fields: {
          actualGrams,
          payoutKrw: amountKrw,
          scalePhotoIds: photoIds,
          collectedAt: this.clock.now(),
        },
      });
      await this.photos.attachPhotos(manager, userId, photoIds, id);
      await this.notifier.notifySeller(manager, pickup, {
        type: 'clothes_weighed',
        params: { actualKg: toKilograms(actualGrams), amountKrw },
      });
      await this.payouts.createPayout(manager, {
        id,
        recordType: pickup.recordType,
        userId: pickup.userId,
        partnerId: partner.id,
        amountKrw,
      });
    });
    return this.queries.getAssignment(userId, id);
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
