import type {
  Claim,
  DisputeRequest,
  PriceClaimRequest,
} from '@holgabun/contracts/carry-out/carry-out-claims';
import {
  calculatePaidTotal,
  isDisputePeriodOpen,
  isPriceClaimPeriodOpen,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { ApiError, FieldRuleError, InvalidStatusError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../../platform/status-history/status-history.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { toClaim } from '../carry-out-responses.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import { assertPaidStatus } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { ClaimEntity } from './claim.entity.ts';

type ClaimIds = Pick<ClaimEntity, 'id' | 'requestId'>;
type NewClaim = ClaimIds & Pick<ClaimEntity, 'type' | 'reason' | 'photoIds' | 'lowerPriceKrw'>;

@Injectable()
export class ClaimsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifier: CarryOutNotifier,
    private readonly photos: PhotosService,
    private readonly requestStatus: RequestStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  createPriceClaim(
    userId: string,
    { id, requestId }: ClaimIds,
    values: PriceClaimRequest,
  ): Promise<Claim> {
    return this.createIdempotentClaim(id, async (manager) => {
      const request = await this.requestStatus.lockRequest(manager, { id: requestId, userId });
      assertPaidStatus(request, 'done');
      if (!isPriceClaimPeriodOpen(request, this.clock.now())) {
        throw new ApiError(
          'CLAIM_PERIOD_ENDED',
          'a price claim must be made within 7 days of completion',
        );
      }
      const totalKrw = calculatePaidTotal(request);
      if (values.lowerPriceKrw >= totalKrw) {
        const message = `lowerPriceKrw must be below ${totalKrw}, received ${values.lowerPriceKrw}`;
        throw new FieldRuleError('lowerPriceKrw', 'CLAIM_PRICE_NOT_LOWER', message);
      }
      await this.requestStatus.recordEvent(manager, requestId, 'price_claimed', {
        type: 'resident',
        id: userId,
      });
      return this.insertClaim(manager, userId, { ...values, id, requestId, type: 'price_claim' });
    });
  }

  /** A dispute holds the assignment's settlement until an operator decides it. */
  createDispute(
    userId: string,
    { id, requestId }: ClaimIds,
    values: DisputeRequest,
  ): Promise<Claim> {
    return this.createIdempotentClaim(id, async (manager) => {
      const request = await this.requestStatus.lockRequest(manager, { id: requestId, userId });
      assertPaidStatus(request, 'done');
      if (!isDisputePeriodOpen(request, this.clock.now())) {
        throw new ApiError(
          'CLAIM_PERIOD_ENDED',
          'a dispute must be made before confirmation and within 72 hours of completion',
        );
      }
      await manager.update(CarryOutRequestEntity, requestId, { settlementReadyAt: null });
      await this.requestStatus.recordEvent(manager, requestId, 'disputed', {
        type: 'resident',
        id: userId,
      });
      await this.notifier.notifyPartners(manager, request, {
        partnerIds: [request.partnerId],
        type: 'carry_out_job_disputed',
      });
      return this.insertClaim(manager, userId, {
        ...values,
        id,
        requestId,
        type: 'dispute',
        lowerPriceKrw: null,
      });
    });
  }

  /** The partner responds once, before the decision. */
  respondToDispute(
    userId: string,
    requestId: string,
    { reason, photoIds }: DisputeRequest,
  ): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockAssignment(manager, userId, requestId, 'done');
      const dispute = await manager.findOneBy(ClaimEntity, { requestId, type: 'dispute' });
      if (dispute?.status !== 'pending' || dispute.response !== null) {
        throw new InvalidStatusError(
          `assignment ${requestId} has no dispute that awaits a response`,
        );
      }
      await this.photos.attachPhotos(manager, userId, photoIds, dispute.id);
      await manager.update(ClaimEntity, dispute.id, {
        response: reason,
        responsePhotoIds: photoIds,
      });
      await this.notifier.notifyResident(manager, request, 'dispute_answered');
    });
  }

  private async createIdempotentClaim(
    id: string,
    createClaim: (manager: EntityManager) => Promise<ClaimEntity>,
  ): Promise<Claim> {
    const claim = await createIdempotentRecord(
      () => this.dataSource.transaction(createClaim),
      () => this.dataSource.manager.findOneBy(ClaimEntity, { id }),
    );
    return toClaim(claim);
  }

  private async insertClaim(
    manager: EntityManager,
    userId: string,
    newClaim: NewClaim,
  ): Promise<ClaimEntity> {
    const { id, requestId, type, photoIds } = newClaim;
    if (await manager.existsBy(ClaimEntity, { requestId, type })) {
      throw new ApiError('ALREADY_EXISTS', `request ${requestId} already has a ${type}`);
    }
    await this.photos.attachPhotos(manager, userId, photoIds, id);
    const claim: ClaimEntity = {
      ...newClaim,
      status: 'pending',
      refundKrw: null,
      isCompensated: false,
      rejectionReason: null,
      response: null,
      responsePhotoIds: [],
      encryptedTexts: null,
      decidedAt: null,
      createdAt: this.clock.now(),
    };
    await manager.insert(ClaimEntity, claim);
    await this.statusHistory.recordChange(manager, [id], {
      status: 'pending',
      actor: { type: 'resident', id: userId },
    });
    return claim;
  }
}
