import type { ClothesJob, WeighClothesRequest } from '@holgabun/contracts/clothes';
import { calculateClothesPayout, isPickupClaimable } from '@holgabun/contracts/clothes-rules';
import { parseGrams, toKilograms } from '@holgabun/contracts/weight';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { InvalidStatusError } from '../http/api-error.ts';
import { assertJobVisible } from '../partners/job-visibility.ts';
import { PartnersService } from '../partners/partners.service.ts';
import { SuspensionRegistry } from '../partners/suspension-registry.service.ts';
import { PayoutsService } from '../payouts/payouts.service.ts';
import { TradeNotifier } from '../payouts/trade-notifier.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { SYSTEM_ACTOR } from '../status-history/status-history.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';
import { ClothesStatusService } from './clothes-status.service.ts';

/** The partner's actions. */
@Injectable()
export class ClothesJobsService implements OnModuleInit {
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
  ) {}

  onModuleInit(): void {
    this.suspensions.registerHandler((manager, partnerId) =>
      this.releasePartnerJobs(manager, partnerId),
    );
    this.payouts.registerTransferHandler('clothes_pickup', async (manager, id, actor) => {
      const pickup = await this.clothesStatus.lockPickup(manager, { id });
      await this.clothesStatus.changeStatus(manager, pickup, { status: 'paid', actor });
    });
  }

  async claimJob(userId: string, id: string): Promise<ClothesJob> {
    await this.dataSource.transaction(async (manager) => {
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
    return this.queries.getJob(userId, id);
  }

  async weighClothes(
    userId: string,
    id: string,
    { actualKg, photoIds }: WeighClothesRequest,
  ): Promise<ClothesJob> {
    await this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'clothes');
      const pickup = await this.clothesStatus.lockPickup(manager, { id, partnerId: partner.id });
      const actualGrams = parseGrams(actualKg);
      const amountKrw = calculateClothesPayout(actualGrams, pickup.ratePerKg);
      await this.clothesStatus.changeStatus(
        manager,
        pickup,
        { status: 'collected', actor: { type: 'partner', id: userId } },
        {
          actualGrams,
          payoutKrw: amountKrw,
          scalePhotoIds: photoIds,
          collectedAt: this.clock.now(),
        },
      );
      await this.photos.attachPhotos(manager, userId, photoIds);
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
    return this.queries.getJob(userId, id);
  }

  async releaseJob(userId: string, id: string, reason: string): Promise<ClothesJob> {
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
    return this.queries.getReleasedJob(id);
  }

  private async releasePartnerJobs(manager: EntityManager, partnerId: string): Promise<void> {
    const pickups = await manager.find(ClothesPickupEntity, {
      where: { partnerId, status: 'booked' },
      lock: { mode: 'pessimistic_write' },
    });
    for (const pickup of pickups) {
      await this.clothesStatus.releasePickup(manager, pickup, SYSTEM_ACTOR);
    }
  }
}
