import {
  type CreateExtraChargeRequest,
  type ExtraCharge,
  MAX_EXTRA_CHARGE_COUNT,
} from '@holgabun/contracts/carry-out/booking-changes';
import { calculatePaidTotal, MAX_QUOTE_KRW } from '@holgabun/contracts/carry-out/carry-out-rules';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { lockRecord } from '../../../platform/database/locks.ts';
import { ApiError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../../platform/status-history/status-history.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { toExtraCharge } from '../carry-out-responses.ts';
import { assertPaidStatus, type PaidRequest } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { EXTRA_CHARGE_LIFECYCLE, ExtraChargeEntity } from './extra-charge.entity.ts';

type ChargeIds = Pick<ExtraChargeEntity, 'id' | 'requestId'>;

/** Only a booked request has a pending extra charge, and at most one. */
@Injectable()
export class ExtraChargesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifier: CarryOutNotifier,
    private readonly photos: PhotosService,
    private readonly requestStatus: RequestStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Oldest first. */
  async listCharges(manager: EntityManager, requestIds: string[]): Promise<ExtraCharge[]> {
    const charges = await manager.find(ExtraChargeEntity, {
      where: { requestId: Any(requestIds) },
      order: { createdAt: 'ASC' },
    });
    if (charges.length === 0) {
      return [];
    }
    const photoIds = charges.flatMap((charge) => charge.photoIds);
    const photosById = await this.photos.findPhotosById(manager, photoIds);
    return charges.map((charge) => toExtraCharge(charge, photosById));
  }

  async createCharge(
    userId: string,
    ids: ChargeIds,
    values: CreateExtraChargeRequest,
  ): Promise<ExtraCharge> {
    const charge = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) => this.insertCharge(manager, userId, ids, values)),
      () => this.dataSource.manager.findOneBy(ExtraChargeEntity, ids),
    );
    return toExtraCharge(
      charge,
      await this.photos.findPhotosById(this.dataSource.manager, charge.photoIds),
    );
  }

  /** A payment that settles after this call is refunded, because nothing is due. */
  declineCharge(userId: string, ids: ChargeIds): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockRequest(manager, { id: ids.requestId, userId });
      const charge = await lockRecord(manager, ExtraChargeEntity, ids, 'extra charge');
      assertPaidStatus(request, 'booked');
      await this.statusHistory.changeStatus(manager, EXTRA_CHARGE_LIFECYCLE, [charge], {
        status: 'declined',
        actor: { type: 'resident', id: userId },
      });
      await this.notifier.notifyPartners(manager, request, {
        partnerIds: [request.partnerId],
        type: 'extra_charge_declined',
        params: { amountKrw: charge.amountKrw },
      });
    });
  }

  withdrawCharge(userId: string, ids: ChargeIds): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockAssignment(
        manager,
        userId,
        ids.requestId,
        'booked',
      );
      const charge = await lockRecord(manager, ExtraChargeEntity, ids, 'extra charge');
      await this.statusHistory.changeStatus(manager, EXTRA_CHARGE_LIFECYCLE, [charge], {
        status: 'withdrawn',
        actor: { type: 'partner', id: userId },
      });
      await this.notifier.notifyResident(manager, request, 'extra_charge_withdrawn', {
        amountKrw: charge.amountKrw,
      });
    });
  }

  /** The caller holds the lock of the request. */
  async withdrawPendingCharge(manager: EntityManager, requestId: string): Promise<void> {
    const charges = await manager.findBy(ExtraChargeEntity, { requestId, status: 'pending' });
    await this.statusHistory.changeStatus(manager, EXTRA_CHARGE_LIFECYCLE, charges, {
      status: 'withdrawn',
      actor: SYSTEM_ACTOR,
    });
  }

  async assertNoPendingCharge(manager: EntityManager, requestId: string): Promise<void> {
    if (await manager.existsBy(ExtraChargeEntity, { requestId, status: 'pending' })) {
      throw new ApiError('EXTRA_CHARGE_PENDING', `request ${requestId} has a pending extra charge`);
    }
  }

  private async insertCharge(
    manager: EntityManager,
    userId: string,
    ids: ChargeIds,
    values: CreateExtraChargeRequest,
  ): Promise<ExtraChargeEntity> {
    const { amountKrw, photoIds } = values;
    const request = await this.requestStatus.lockAssignment(
      manager,
      userId,
      ids.requestId,
      'booked',
    );
    await this.assertNoPendingCharge(manager, request.id);
    await this.assertWithinLimits(manager, request, amountKrw);
    await this.photos.attachPhotos(manager, userId, photoIds, request.id);
    const charge: ExtraChargeEntity = {
      ...values,
      ...ids,
      status: 'pending',
      createdAt: this.clock.now(),
    };
    await manager.insert(ExtraChargeEntity, charge);
    await this.statusHistory.recordChange(manager, [charge.id], {
      status: 'pending',
      actor: { type: 'partner', id: userId },
    });
    await this.notifier.notifyResident(manager, request, 'extra_charge_proposed', { amountKrw });
    return charge;
  }

  private async assertWithinLimits(
    manager: EntityManager,
    request: PaidRequest,
    amountKrw: number,
  ): Promise<void> {
    const chargeCount = await manager.countBy(ExtraChargeEntity, { requestId: request.id });
    if (
      chargeCount >= MAX_EXTRA_CHARGE_COUNT ||
      calculatePaidTotal(request) + amountKrw > MAX_QUOTE_KRW
    ) {
      const message = `a booking allows ${MAX_EXTRA_CHARGE_COUNT} extra charges and a total of ${MAX_QUOTE_KRW} KRW`;
      throw new ApiError('EXTRA_CHARGE_LIMIT_REACHED', message, {
        params: { limit: MAX_EXTRA_CHARGE_COUNT, maxTotalKrw: MAX_QUOTE_KRW },
      });
    }
  }
}
