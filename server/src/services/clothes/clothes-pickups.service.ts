import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type {
  ClothesPickupDetail,
  CreateClothesPickupRequest,
  ReschedulePickupRequest,
} from '@holgabun/contracts/clothes/clothes';
import { TYPICAL_BAG_WEIGHT_KG } from '@holgabun/contracts/clothes/clothes-rules';
import { getPickupDateRange, isPickupMissed } from '@holgabun/contracts/common/pickup-dates';
import type { Review } from '@holgabun/contracts/partners/reviews';
import { parseGrams } from '@holgabun/contracts/common/weight';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { lockActiveUser, lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import { Clock } from '../../platform/clock.ts';
import { InvalidStatusError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { ReviewsService, type ReviewSubmission } from '../../partners/accounts/reviews.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { assertPickupDate } from '../pickup-dates.ts';
import { SettingsService } from '../../catalog/settings/settings.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';
import { ClothesStatusService } from './clothes-status.service.ts';

export interface NewClothesPickup extends Omit<CreateClothesPickupRequest, 'estKg'> {
  id: string;
  userId: string;
  address: AddressSnapshot;
  /** Defaults to the typical weight of `bags`. */
  estKg?: number | string;
}

/** The resident's actions. */
@Injectable()
export class ClothesPickupsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly clothesStatus: ClothesStatusService,
    private readonly notifier: TradeNotifier,
    private readonly queries: ClothesQueriesService,
    private readonly quotas: QuotasService,
    private readonly reviews: ReviewsService,
    private readonly settings: SettingsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async createPickup(
    userId: string,
    id: string,
    request: CreateClothesPickupRequest,
  ): Promise<ClothesPickupDetail> {
    await createIdempotentRecord<unknown>(
      () =>
        this.dataSource.transaction(async (manager) => {
          await lockUnsuspendedUser(manager, userId);
          const address = await this.addresses.getAddressSnapshot(
            manager,
            userId,
            request.addressId,
          );
          await this.insertPickup(manager, {
            ...request,
            id,
            userId,
            address,
          });
        }),
      () => this.dataSource.manager.findOneBy(ClothesPickupEntity, { id, userId }),
    );
    return this.queries.getPickup(userId, id);
  }

  async reschedulePickup(
    userId: string,
    id: string,
    request: ReschedulePickupRequest,
  ): Promise<ClothesPickupDetail> {
    await this.dataSource.transaction(async (manager) => {
      await lockActiveUser(manager, userId);
      const pickup = await this.clothesStatus.lockPickup(manager, { id, userId });
      if (!pickup.partnerId) {
        // The move alerts the region as a booking does, so it counts toward the daily limit.
        await this.quotas.consumeQuota(manager, userId, 'clothes_pickup', () =>
          manager.countBy(ClothesPickupEntity, { userId, status: 'booked', id: Not(id) }),
        );
      }
      await this.clothesStatus.reschedulePickup(manager, pickup, request, {
        type: 'resident',
        id: userId,
      });
    });
    return this.queries.getPickup(userId, id);
  }

  /** Removes a partner who missed the pickup, and offers it to the region for a new date. */
  async replacePartner(
    userId: string,
    id: string,
    request: ReschedulePickupRequest,
  ): Promise<ClothesPickupDetail> {
    await this.dataSource.transaction(async (manager) => {
      await lockUnsuspendedUser(manager, userId);
      const pickup = await this.clothesStatus.lockPickup(manager, { id, userId });
      if (!isPickupMissed(pickup, this.clock.now())) {
        throw new InvalidStatusError(`pickupDeadlineAt of clothes pickup ${id} has not passed`);
      }
      const actor: Actor = { type: 'resident', id: userId };
      await this.notifier.notifyBuyer(manager, pickup, { type: 'assignment_revoked' });
      await this.clothesStatus.releasePickup(manager, pickup, actor);
      await this.clothesStatus.reschedulePickup(manager, pickup, request, actor);
    });
    return this.queries.getPickup(userId, id);
  }

  async cancelPickup(userId: string, id: string): Promise<ClothesPickupDetail> {
    await this.dataSource.transaction(async (manager) => {
      const pickup = await this.clothesStatus.lockPickup(manager, { id, userId });
      await this.clothesStatus.cancelPickup(manager, pickup, { type: 'resident', id: userId });
    });
    return this.queries.getPickup(userId, id);
  }

  async reviewPartner(userId: string, id: string, request: ReviewSubmission): Promise<Review> {
    const { status, partner, payout } = await this.queries.getPickup(userId, id);
    if (!payout || !partner) {
      throw new InvalidStatusError(`status must be collected or paid, received ${status}`);
    }
    return this.reviews.createReview({
      ...request,
      jobId: id,
      kind: 'clothes',
      partnerId: partner.id,
      userId,
    });
  }

  /** The caller has called `lockUnsuspendedUser`. It sends no SMS. */
  async insertPickup(
    manager: EntityManager,
    { estKg, ...fields }: NewClothesPickup,
  ): Promise<ClothesPickupEntity> {
    const { id, userId, address, bags, pickupDate } = fields;
    const createdAt = this.clock.now();
    assertPickupDate('pickupDate', pickupDate, getPickupDateRange(createdAt));
    await this.quotas.consumeQuota(manager, userId, 'clothes_pickup', () =>
      manager.countBy(ClothesPickupEntity, { userId, status: 'booked' }),
    );
    await manager.insert(ClothesPickupEntity, {
      ...fields,
      districtCode: address.districtCode,
      estimatedGrams: parseGrams(estKg ?? bags * TYPICAL_BAG_WEIGHT_KG),
      ratePerKg: await this.settings.getClothesRate(manager),
      status: 'booked',
      scalePhotoIds: [],
      createdAt,
    });
    await this.statusHistory.recordChange(manager, [id], {
      status: 'booked',
      actor: { type: 'resident', id: userId },
    });
    const pickup = await manager.findOneByOrFail(ClothesPickupEntity, { id });
    await this.clothesStatus.alertPartners(manager, pickup);
    return pickup;
  }
}
