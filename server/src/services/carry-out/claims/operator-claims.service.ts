import { type Claim, isAwaitingResponse } from '@holgabun/contracts/carry-out/carry-out-claims';
import {
  calculatePaidTotal,
  calculatePriceClaimRefund,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import type {
  ApproveClaimRequest,
  OperatorClaim,
  OperatorClaimDetail,
  OperatorClaimQuery,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, IsNull } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { EncryptionService } from '../../../platform/crypto/encryption.service.ts';
import { lockAccountChanges } from '../../../platform/database/account-changes-lock.ts';
import { lockRecord } from '../../../platform/database/locks.ts';
import { findNewestFirstPage } from '../../../platform/database/pagination.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../../platform/http/api-error.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import {
  StatusHistoryService,
  type StatusUpdate,
} from '../../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../../platform/status-history/transitions.ts';
import { BookingPaymentsService } from '../bookings/booking-payments.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { listClaimPhotoIds, toClaim, toClaimWithPhotos } from '../carry-out-responses.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import { OperatorRequestsService } from '../requests/operator-requests.service.ts';
import { assertPaidStatus, type PaidRequest } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { LedgerService } from '../../../partners/settlements/ledger.service.ts';
import { CLAIM_LIFECYCLE, ClaimEntity } from './claim.entity.ts';
import { readClaimTexts } from './retained-texts.ts';

const AUDIT_ACTIONS = { approved: 'approve', rejected: 'reject', pending: 'reopen' } as const;

function calculateRefund(
  request: PaidRequest,
  claim: ClaimEntity,
  approval: ApproveClaimRequest,
): number {
  return claim.lowerPriceKrw === null
    ? (approval.refundKrw ?? calculatePaidTotal(request) - request.refundKrw)
    : calculatePriceClaimRefund(request, claim.lowerPriceKrw);
}

@Injectable()
export class OperatorClaimsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly bookingPayments: BookingPaymentsService,
    private readonly encryption: EncryptionService,
    private readonly ledger: LedgerService,
    private readonly notifier: CarryOutNotifier,
    private readonly operatorRequests: OperatorRequestsService,
    private readonly photos: PhotosService,
    private readonly requestStatus: RequestStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listClaims({
    cursor,
    limit,
    ...filters
  }: OperatorClaimQuery): Promise<Page<OperatorClaim>> {
    const { manager } = this.dataSource;
    const queryBuilder = manager.createQueryBuilder(ClaimEntity, 'claim').where(filters);
    const page = await findNewestFirstPage(queryBuilder, { cursor, limit });
    return { ...page, items: await this.describeClaims(page.items) };
  }

  async getClaim(id: string): Promise<OperatorClaimDetail> {
    const { manager } = this.dataSource;
    const [claim] = await this.describeClaims(await manager.findBy(ClaimEntity, { id }));
    if (!claim) {
      throw new NotFoundError('claim', id);
    }
    return { ...claim, history: await this.statusHistory.listChanges(manager, id) };
  }

  approveClaim(operatorId: string, id: string, approval: ApproveClaimRequest): Promise<Claim> {
    return this.dataSource.transaction(async (manager) => {
      const { claim, request } = await this.lockClaim(manager, id);
      assertStatus(claim.status, 'pending');
      if (isAwaitingResponse(toClaim(claim), this.clock.now())) {
        throw new InvalidStatusError(`dispute ${id} awaits the partner's response or its deadline`);
      }
      const { partnerId } = request;
      const refundKrw = calculateRefund(request, claim, approval);
      if (refundKrw === 0) {
        throw new ApiError(
          'REFUND_EXCEEDS_PAYMENT',
          `request ${request.id} is already refunded in full`,
          { params: { refundableKrw: 0 } },
        );
      }
      await this.changeStatus(manager, operatorId, claim, {
        status: 'approved',
        fields: { refundKrw },
      });
      await this.bookingPayments.requestRefund(manager, request, claim.type, refundKrw);
      await this.ledger.addEntry(manager, {
        requestId: request.id,
        partnerId,
        amountKrw: -refundKrw,
      });
      await this.notifier.notifyResident(manager, request, 'claim_approved', { refundKrw });
      await this.notifier.notifyPartners(manager, request, {
        partnerIds: [partnerId],
        type: 'carry_out_job_refunded',
        params: { refundKrw },
      });
      return toClaim(claim);
    });
  }

  rejectClaim(operatorId: string, id: string, reason: string): Promise<Claim> {
    return this.dataSource.transaction(async (manager) => {
      const { claim, request } = await this.lockClaim(manager, id);
      await this.changeStatus(manager, operatorId, claim, {
        status: 'rejected',
        reason,
        fields: { rejectionReason: reason },
      });
      await this.notifier.notifyResident(manager, request, 'claim_rejected');
      if (claim.type === 'dispute') {
        await this.notifier.notifyPartners(manager, request, {
          partnerIds: [request.partnerId],
          type: 'carry_out_job_dispute_rejected',
        });
      }
      return toClaim(claim);
    });
  }

  reopenClaim(operatorId: string, id: string, reason: string): Promise<Claim> {
    return this.dataSource.transaction(async (manager) => {
      const { claim, request } = await this.lockClaim(manager, id);
      await this.changeStatus(manager, operatorId, claim, {
        status: 'pending',
        reason,
        fields: { rejectionReason: null },
      });
      await this.notifier.notifyResident(manager, request, 'claim_reopened');
      return toClaim(claim);
    });
  }

  /** Corrects a wrong approval. The resident keeps the refund, and the company pays for it. */
  compensatePartner(operatorId: string, id: string, reason: string): Promise<Claim> {
    return this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const { claim, request } = await this.lockClaim(manager, id);
      const { refundKrw, decidedAt } = claim;
      if (refundKrw === null || decidedAt === null || claim.isCompensated) {
        throw new InvalidStatusError(`claim ${id} is not approved, or is already compensated`);
      }
      const { partnerId } = request;
      const entry = { requestId: request.id, partnerId, amountKrw: refundKrw };
      await this.ledger.addCompensation(manager, entry, decidedAt);
      await manager.update(ClaimEntity, id, { isCompensated: true });
      await this.statusHistory.recordChange(manager, [id], {
        status: 'compensated',
        actor: { type: 'operator', id: operatorId },
        reason,
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'compensate',
        targetType: claim.type,
        targetId: id,
        details: { amountKrw: refundKrw },
      });
      await this.notifier.notifyPartners(manager, request, {
        partnerIds: [partnerId],
        type: 'carry_out_job_compensated',
        params: { refundKrw },
      });
      return toClaim(claim);
    });
  }

  private async describeClaims(claims: ClaimEntity[]): Promise<OperatorClaim[]> {
    const { manager } = this.dataSource;
    const requestIds = claims.map((claim) => claim.requestId);
    const requests = await this.operatorRequests.describeRequests(
      await manager.findBy(CarryOutRequestEntity, { id: Any(requestIds) }),
    );
    const photosById = await this.photos.findPhotosById(manager, claims.flatMap(listClaimPhotoIds));
    return claims.flatMap((claim) => {
      const request = requests.find(({ id }) => id === claim.requestId);
      const texts = readClaimTexts(this.encryption, claim);
      const { isCompensated } = claim;
      return request
        ? { ...toClaimWithPhotos(claim, photosById), ...texts, request, isCompensated }
        : [];
    });
  }

  private async lockClaim(
    manager: EntityManager,
    id: string,
  ): Promise<{ claim: ClaimEntity; request: PaidRequest }> {
    const reference = await manager.findOneBy(ClaimEntity, { id });
    if (!reference) {
      throw new NotFoundError('claim', id);
    }
    // The partner's response also locks the request before the claim.
    const request = await this.requestStatus.lockRequest(manager, { id: reference.requestId });
    const claim = await lockRecord(manager, ClaimEntity, { id }, 'claim');
    assertPaidStatus(request, 'done');
    return { claim, request };
  }

  private async changeStatus(
    manager: EntityManager,
    operatorId: string,
    claim: ClaimEntity,
    { status, reason, fields }: Omit<StatusUpdate<ClaimEntity>, 'actor'>,
  ): Promise<void> {
    const now = this.clock.now();
    await this.statusHistory.changeStatus(manager, CLAIM_LIFECYCLE, [claim], {
      status,
      actor: { type: 'operator', id: operatorId },
      reason,
      fields: { ...fields, decidedAt: status === 'pending' ? null : now },
    });
    if (claim.type === 'dispute') {
      // Only the first decision releases the settlement. A reopened dispute does not hold it again.
      await manager.update(
        CarryOutRequestEntity,
        { id: claim.requestId, settlementReadyAt: IsNull() },
        { settlementReadyAt: now },
      );
    }
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: AUDIT_ACTIONS[status],
      targetType: claim.type,
      targetId: claim.id,
      details: { refundKrw: claim.refundKrw ?? 0 },
    });
  }
}
