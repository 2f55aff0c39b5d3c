import {
  calculatePaidTotal,
  canReportNoShow,
  canResidentCancel,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { anonymizeAddress } from '../../catalog/addresses/anonymize-address.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { CancellationsService } from './bookings/cancellations.service.ts';
import { toCarryOut, toClaim } from './carry-out-responses.ts';
import { ExtraChargeEntity } from './changes/extra-charge.entity.ts';
import { ClaimEntity } from './claims/claim.entity.ts';
import { encryptClaimTexts } from './claims/retained-texts.ts';
import { QuoteEntity } from './quotes/quote.entity.ts';
import { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';
import { applyDeadline, isPaid } from './requests/request-state.ts';
import { RequestStatusService } from './requests/request-status.service.ts';

/** An assignment that has started is left for the partner to complete, until it counts as a no-show. */
function isCancelledByDeletion(request: CarryOutRequestEntity, now: Date): boolean {
  return canResidentCancel(applyDeadline(request, now)) || canReportNoShow(request, now);
}

@Injectable()
export class CarryOutPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly clock: Clock,
    private readonly cancellations: CancellationsService,
    private readonly encryption: EncryptionService,
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly photos: PhotosService,
    private readonly requestStatus: RequestStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const requests = await manager.findBy(CarryOutRequestEntity, { userId });
    const openRequests = requests.filter((request) =>
      isCancelledByDeletion(request, this.clock.now()),
    );
    const refundKrw = openRequests.reduce(
      (totalKrw, request) => totalKrw + calculatePaidTotal(request),
      0,
    );
    const startedRequests = requests.filter(
      (request) => request.status === 'booked' && !openRequests.includes(request),
    );
    return [
      { recordType: 'carry_out', count: openRequests.length, refundKrw },
      { recordType: 'started_carry_out', count: startedRequests.length, refundKrw: 0 },
    ];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const requests = await this.requestStatus.lockRequests(manager, { userId });
    const openRequests = requests.filter((request) =>
      isCancelledByDeletion(request, this.clock.now()),
    );
    for (const request of openRequests) {
      await this.cancellations.cancelRequest(manager, request, { type: 'resident', id: userId });
    }
  }

  /** A paid request stays without its personal values, because the partner's earnings refer to it. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const requests = await manager.findBy(CarryOutRequestEntity, { userId });
    for (const request of requests.filter(isPaid)) {
      await this.anonymizeRequest(manager, request);
    }
    const unpaidIds = requests.filter((request) => !isPaid(request)).map((request) => request.id);
    await this.statusHistory.deleteChanges(manager, unpaidIds);
    await this.notifications.deleteNotifications(manager, unpaidIds);
    await manager.delete(CarryOutRequestEntity, { id: Any(unpaidIds) });

    const partner = await this.partners.findPartner(manager, userId);
    if (partner) {
      const assignments = await manager.findBy(CarryOutRequestEntity, { partnerId: partner.id });
      const assignmentIds = assignments.map((assignment) => assignment.id);
      const requestId = Any(assignmentIds);
      await this.statusHistory.eraseReasons(manager, assignmentIds);
      await manager.update(ExtraChargeEntity, { requestId }, { reason: '', photoIds: [] });
      await this.retainClaimTexts(manager, await manager.findBy(ClaimEntity, { requestId }));
      await manager.update(ClaimEntity, { requestId }, { response: null, responsePhotoIds: [] });
      await manager.update(QuoteEntity, { partnerId: partner.id }, { note: '' });
    }
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const requests = await manager.findBy(CarryOutRequestEntity, { userId });
    const requestIds = requests.map((request) => request.id);
    const claims = await manager.findBy(ClaimEntity, { requestId: Any(requestIds) });
    const partner = await this.partners.findPartner(manager, userId);
    const assignments = partner
      ? await manager.findBy(CarryOutRequestEntity, { partnerId: partner.id })
      : [];
    const assignmentIds = assignments.map((assignment) => assignment.id);
    return {
      carryOutRequests: requests.map(toCarryOut),
      carryOutClaims: claims.map(toClaim),
      extraCharges: await manager.findBy(ExtraChargeEntity, {
        requestId: Any([...requestIds, ...assignmentIds]),
      }),
      disputeResponses: await manager.find(ClaimEntity, {
        select: { id: true, requestId: true, response: true, responsePhotoIds: true },
        where: { requestId: Any(assignmentIds), response: Not(IsNull()) },
      }),
      quotes: partner ? await manager.findBy(QuoteEntity, { partnerId: partner.id }) : [],
    };
  }

  /** A record of a dispute is kept three years, so its texts are encrypted before they are cleared. */
  private async retainClaimTexts(manager: EntityManager, claims: ClaimEntity[]): Promise<void> {
    for (const claim of claims) {
      const encryptedTexts = encryptClaimTexts(this.encryption, claim);
      await manager.update(ClaimEntity, claim.id, { encryptedTexts });
      await this.statusHistory.eraseReasons(manager, [claim.id]);
    }
  }

  private async anonymizeRequest(
    manager: EntityManager,
    { id, address, completionPhotoIds }: CarryOutRequestEntity,
  ): Promise<void> {
    const where = { requestId: id };
    const claims = await manager.findBy(ClaimEntity, where);
    const extraCharges = await manager.findBy(ExtraChargeEntity, where);
    // The partner owns these photos, but they show the user's home.
    await this.photos.deletePhotos(manager, [
      ...completionPhotoIds,
      ...claims.flatMap((claim) => claim.responsePhotoIds),
      ...extraCharges.flatMap((charge) => charge.photoIds),
    ]);
    await this.statusHistory.eraseReasons(manager, [id]);
    // The partners' notifications hold the items and the neighbourhood.
    await this.notifications.deleteNotifications(manager, [id]);
    await this.retainClaimTexts(manager, claims);
    await manager.update(ClaimEntity, where, {
      reason: '',
      rejectionReason: null,
      photoIds: [],
      response: null,
      responsePhotoIds: [],
    });
    await manager.update(ExtraChargeEntity, where, { reason: '', photoIds: [] });
    await manager.update(CarryOutRequestEntity, id, {
      address: anonymizeAddress(address),
      items: '',
      photoIds: [],
      completionPhotoIds: [],
    });
  }
}
