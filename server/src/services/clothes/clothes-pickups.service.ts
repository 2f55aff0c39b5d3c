import type {
  ClothesPickupDetail,
  CreateClothesPickupRequest,
} from '@holgabun/contracts/clothes/clothes';
import { getPickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import type { Review } from '@holgabun/contracts/partners/reviews';
import { parseGrams } from '@holgabun/contracts/common/weight';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { Clock } from '../../platform/clock.ts';
import { InvalidStatusError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { NewJobAlertsService } from '../../partners/job-board/new-job-alerts.service.ts';
import { ReviewsService, type ReviewSubmission } from '../../partners/accounts/reviews.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { assertPickupDate } from '../pickup-dates.ts';
import { SettingsService } from '../../catalog/settings/settings.service.ts';
import { formatSmsAmount, formatSmsDate } from '../../messaging/sms/sms-text.ts';
import { SmsService } from '../../messaging/sms/sms.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';
import { ClothesStatusService } from './clothes-status.service.ts';

/** The resident's actions. */
@Injectable()
export class ClothesPickupsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly clothesStatus: ClothesStatusService,
    private readonly newJobAlerts: NewJobAlertsService,
    private readonly queries: ClothesQueriesService,
    private readonly quotas: QuotasService,
    private readonly reviews: ReviewsService,
    private readonly settings: SettingsService,
    private readonly sms: SmsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async createPickup(
    userId: string,
    id: string,
    request: CreateClothesPickupRequest,
  ): Promise<ClothesPickupDetail> {
    await createIdempotentRecord<unknown>(
      () =>
        this.dataSource.transaction((manager) => this.insertPickup(manager, userId, id, request)),
      () => this.dataSource.manager.findOneBy(ClothesPickupEntity, { id, userId }),
    );
    return this.queries.getPickup(userId, id);
  }

  /** A partner claims a pickup for its date, so the date is fixed from then on. */
  async reschedulePickup(
    userId: string,
    id: string,
    pickupDate: string,
  ): Promise<ClothesPickupDetail> {
    await this.dataSource.transaction(async (manager) => {
      const pickup = await this.clothesStatus.lockPickup(manager, { id, userId });
      if (pickup.partnerId) {
        throw new InvalidStatusError(`clothes pickup ${id} is claimed and cannot be rescheduled`);
      }
      assertPickupDate('pickupDate', pickupDate, getPickupDateRange(this.clock.now()));
      await this.clothesStatus.changeBooking(
        manager,
        pickup,
        { status: 'rescheduled', actor: { type: 'resident', id: userId } },
        { pickupDate },
      );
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

  private async insertPickup(
    manager: EntityManager,
    userId: string,
    id: string,
    { addressId, bags, estKg, pickupDate }: CreateClothesPickupRequest,
  ): Promise<void> {
    const createdAt = this.clock.now();
    await lockUnsuspendedUser(manager, userId);
    await this.quotas.consumeQuota(manager, userId, 'clothes_pickup', () =>
      manager.countBy(ClothesPickupEntity, { userId, status: 'booked' }),
    );
    const address = await this.addresses.getAddressSnapshot(manager, userId, addressId);
    const { districtCode } = address;
    assertPickupDate('pickupDate', pickupDate, getPickupDateRange(createdAt));
    const ratePerKg = await this.settings.getClothesRate(manager);
    await manager.insert(ClothesPickupEntity, {
      id,
      userId,
      addressId,
      address,
      districtCode,
      bags,
      estimatedGrams: parseGrams(estKg),
      ratePerKg,
      pickupDate,
      status: 'booked',
      scalePhotoIds: [],
      createdAt,
    });
    await this.statusHistory.recordChange(manager, [id], {
      status: 'booked',
      actor: { type: 'resident', id: userId },
    });
    await this.newJobAlerts.enqueueAlerts(manager, {
      kind: 'clothes',
      jobId: id,
      userId,
      districtCode,
    });
    await this.sms.enqueueMessage(
      manager,
      userId,
      `${formatSmsDate(pickupDate)} 헌옷 수거를 예약했어요. 1kg당 ${formatSmsAmount(ratePerKg)}으로 계산해요.`,
    );
  }
}
