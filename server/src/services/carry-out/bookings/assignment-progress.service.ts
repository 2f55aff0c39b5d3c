import {
  calculatePaidTotal,
  DISPUTE_PERIOD_MS,
  isDisputePeriodOpen,
  isAssignmentDateReached,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import type { Review } from '@holgabun/contracts/partners/reviews';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { ApiError, InvalidStatusError } from '../../../platform/http/api-error.ts';
import {
  ReviewsService,
  type ReviewSubmission,
} from '../../../partners/accounts/reviews.service.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../../platform/status-history/status-history.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { ExtraChargesService } from '../changes/extra-charges.service.ts';
import { ClaimEntity } from '../claims/claim.entity.ts';
import {
  CARRY_OUT_LIFECYCLE,
  CarryOutRequestEntity,
} from '../requests/carry-out-request.entity.ts';
import { assertPaidStatus } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { RequestsService } from '../requests/requests.service.ts';
import { LedgerService } from '../../../partners/settlements/ledger.service.ts';

/** The partner starts and completes an assignment. The resident confirms and reviews it. */
@Injectable()
export class AssignmentProgressService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly extraCharges: ExtraChargesService,
    private readonly ledger: LedgerService,
    private readonly notifier: CarryOutNotifier,
    private readonly photos: PhotosService,
    private readonly requests: RequestsService,
    private readonly requestStatus: RequestStatusService,
    private readonly reviews: ReviewsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Starting ends the resident's right to cancel, so it is refused before the booked date. */
  startAssignment(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockAssignment(manager, userId, id, 'booked');
      const now = this.clock.now();
      if (request.startedAt) {
        throw new InvalidStatusError(`assignment ${id} has already started`);
      }
      if (!isAssignmentDateReached(request.date, now)) {
        throw new ApiError(
          'JOB_DATE_NOT_REACHED',
          `assignment ${id} cannot start before ${request.date}`,
        );
      }
      await manager.update(CarryOutRequestEntity, id, { startedAt: now, dateProposal: null });
      await this.requestStatus.recordEvent(manager, id, 'started', { type: 'partner', id: userId });
      await this.notifier.notifyResident(manager, request, 'carry_out_started');
    });
  }

  completeAssignment(userId: string, id: string, completionPhotoIds: string[]): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockAssignment(manager, userId, id, 'booked');
      const now = this.clock.now();
      if (!request.startedAt) {
        throw new InvalidStatusError(`assignment ${id} must be started before it is completed`);
      }
      await this.extraCharges.assertNoPendingCharge(manager, id);
      await this.photos.attachPhotos(manager, userId, completionPhotoIds, id);
      await this.statusHistory.changeStatus(manager, CARRY_OUT_LIFECYCLE, [request], {
        status: 'done',
        actor: { type: 'partner', id: userId },
        fields: {
          completionPhotoIds,
          completedAt: now,
          settlementReadyAt: addDuration(now, DISPUTE_PERIOD_MS),
        },
      });
      await this.ledger.addEntry(manager, {
        requestId: id,
        partnerId: request.partnerId,
        amountKrw: calculatePaidTotal(request),
      });
      await this.notifier.notifyResident(manager, request, 'carry_out_completed');
    });
  }

  confirmAssignment(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockRequest(manager, { id, userId });
      const now = this.clock.now();
      assertPaidStatus(request, 'done');
      const isDisputed = await manager.existsBy(ClaimEntity, { requestId: id, type: 'dispute' });
      if (isDisputed || !isDisputePeriodOpen(request, now)) {
        throw new InvalidStatusError(
          `assignment ${id} is already confirmed, disputed or ready for settlement`,
        );
      }
      await manager.update(CarryOutRequestEntity, id, { confirmedAt: now, settlementReadyAt: now });
      await this.requestStatus.recordEvent(manager, id, 'confirmed', {
        type: 'resident',
        id: userId,
      });
      await this.notifier.notifyPartners(manager, request, {
        partnerIds: [request.partnerId],
        type: 'carry_out_job_confirmed',
      });
    });
  }

  async reviewAssignment(userId: string, id: string, review: ReviewSubmission): Promise<Review> {
    const request = await this.requests.getOwnRequest(userId, id);
    assertPaidStatus(request, 'done');
    return this.reviews.createReview({
      ...review,
      jobId: id,
      kind: 'carry_out',
      partnerId: request.partnerId,
      userId,
    });
  }
}
