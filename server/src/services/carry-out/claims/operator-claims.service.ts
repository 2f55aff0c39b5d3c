import { randomUUID } from 'node:crypto';
import type { Claim } from '@holgabun/contracts/carry-out/carry-out-claims';
import { calculatePriceClaimRefund } from '@holgabun/contracts/carry-out/carry-out-rules';
import type {
  ApproveClaimRequest,
  OperatorClaim,
  OperatorClaimQuery,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { lockRecord } from '../../../platform/database/locks.ts';
import { findNewestFirstPage } from '../../../platform/database/pagination.ts';
import { ApiError, InvalidStatusError } from '../../../platform/http/api-error.ts';
import { PhotosService, selectPhotos } from '../../../platform/media/photos.service.ts';
import { BookingPaymentsService } from '../bookings/booking-payments.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { toClaim } from '../carry-out-responses.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import { OperatorRequestsService } from '../requests/operator-requests.service.ts';
import { assertPaidStatus, type PaidRequest } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { LedgerEntryEntity } from '../settlements/ledger-entry.entity.ts';
import { ClaimEntity } from './claim.entity.ts';

function calculateRefund(
  request: PaidRequest,
  claim: ClaimEntity,
  approval: ApproveClaimRequest,
): number {
  return claim.lowerPriceKrw === null
    ? (approval.refundKrw ?? request.priceKrw - request.refundKrw)
    : calculatePriceClaimRefund(request, claim.lowerPriceKrw);
}

@Injectable()
export class OperatorClaimsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly bookingPayments: BookingPaymentsService,
    private readonly notifier: CarryOutNotifier,
    private readonly operatorRequests: OperatorRequestsService,
    private readonly photos: PhotosService,
    private readonly requestStatus: RequestStatusService,
  ) {}

  async listClaims({
    cursor,
    limit,
    ...filters
  }: OperatorClaimQuery): Promise<Page<OperatorClaim>> {
    const { manager } = this.dataSource;
    const queryBuilder = manager.createQueryBuilder(ClaimEntity, 'claim').where(filters);
    const page = await findNewestFirstPage(queryBuilder, { cursor, limit });
    const requestIds = page.items.map((claim) => claim.requestId);
    const photoIds = page.items.flatMap((claim) => claim.photoIds);
    const requests = await this.operatorRequests.describeRequests(
      await manager.findBy(CarryOutRequestEntity, { id: Any(requestIds) }),
    );
    const photosById = await this.photos.findPhotosById(manager, photoIds);
    const items = page.items.flatMap((claim) => {
      const request = requests.find(({ id }) => id === claim.requestId);
      return request
        ? { ...toClaim(claim), request, photos: selectPhotos(photosById, claim.photoIds) }
        : [];
    });
    return { ...page, items };
  }

  approveClaim(operatorId: string, id: string, approval: ApproveClaimRequest): Promise<Claim> {
    return this.dataSource.transaction(async (manager) => {
      const { claim, request } = await this.lockPendingClaim(manager, id);
      const { partnerId } = request;
      const refundKrw = calculateRefund(request, claim, approval);
      if (refundKrw === 0) {
        throw new ApiError(
          'REFUND_EXCEEDS_PAYMENT',
          `request ${request.id} is already refunded in full`,
          { params: { refundableKrw: 0 } },
        );
      }
      await this.bookingPayments.requestRefund(manager, request, claim.type, refundKrw);
      await manager.insert(LedgerEntryEntity, {
        id: randomUUID(),
        requestId: request.id,
        partnerId,
        amountKrw: -refundKrw,
        createdAt: this.clock.now(),
      });
      await this.notifier.notifyResident(manager, request, 'claim_approved', { refundKrw });
      await this.notifier.notifyPartners(manager, request, {
        partnerIds: [partnerId],
        type: 'carry_out_job_refunded',
        params: { refundKrw },
      });
      return this.saveDecision(manager, operatorId, { ...claim, status: 'approved', refundKrw });
    });
  }

  rejectClaim(operatorId: string, id: string, rejectionReason: string): Promise<Claim> {
    return this.dataSource.transaction(async (manager) => {
      const { claim, request } = await this.lockPendingClaim(manager, id);
      await this.notifier.notifyResident(manager, request, 'claim_rejected');
      if (claim.type === 'dispute') {
        await this.notifier.notifyPartners(manager, request, {
          partnerIds: [request.partnerId],
          type: 'carry_out_job_dispute_rejected',
        });
      }
      return this.saveDecision(manager, operatorId, {
        ...claim,
        status: 'rejected',
        rejectionReason,
      });
    });
  }

  private async lockPendingClaim(
    manager: EntityManager,
    id: string,
  ): Promise<{ claim: ClaimEntity; request: PaidRequest }> {
    const claim = await lockRecord(manager, ClaimEntity, { id }, 'claim');
    if (claim.status !== 'pending') {
      throw new InvalidStatusError(`claim ${id} is already ${claim.status}`);
    }
    const request = await this.requestStatus.lockRequest(manager, { id: claim.requestId });
    assertPaidStatus(request, 'done');
    return { claim, request };
  }

  private async saveDecision(
    manager: EntityManager,
    operatorId: string,
    claim: ClaimEntity,
  ): Promise<Claim> {
    const { id, type, status, refundKrw, rejectionReason } = claim;
    await manager.update(ClaimEntity, id, { status, refundKrw, rejectionReason });
    if (type === 'dispute') {
      await manager.update(CarryOutRequestEntity, claim.requestId, {
        settlementReadyAt: this.clock.now(),
      });
    }
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: status === 'approved' ? 'approve' : 'reject',
      targetType: type,
      targetId: id,
      details: { refundKrw: refundKrw ?? 0 },
    });
    return toClaim(claim);
  }
}
