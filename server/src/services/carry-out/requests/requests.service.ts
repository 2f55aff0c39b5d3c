import type {
  CarryOut,
  CarryOutDetail,
  CreateCarryOutRequest,
} from '@holgabun/contracts/carry-out/carry-out';
import {
  findCarryOutDateErrorCode,
  getEarliestCarryOutDate,
  getLatestCarryOutDate,
  getUnquotedExpiry,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { StatusChange } from '@holgabun/contracts/common/status-history';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, MoreThan } from 'typeorm';
import { AddressesService } from '../../../catalog/addresses/addresses.service.ts';
import { lockUnsuspendedUser } from '../../../identity/users/active-user-lock.ts';
import { Clock } from '../../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../../platform/database/pagination.ts';
import { FieldRuleError, NotFoundError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { NewJobAlertsService } from '../../../partners/job-board/new-job-alerts.service.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import { ReviewsService } from '../../../partners/accounts/reviews.service.ts';
import { PaymentsService } from '../../../billing/payments/payments.service.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import { QuotasService } from '../../../platform/quotas/quotas.service.ts';
import { buildDeadlineChange } from '../../../platform/status-history/deadline-change.ts';
import { StatusHistoryService } from '../../../platform/status-history/status-history.service.ts';
import { toCarryOut, toClaim } from '../carry-out-responses.ts';
import { ClaimEntity } from '../claims/claim.entity.ts';
import { CarryOutRequestEntity } from './carry-out-request.entity.ts';
import { applyDeadline } from './request-state.ts';

function assertRequestDate(values: CreateCarryOutRequest, now: Date): void {
  const dateErrorCode = findCarryOutDateErrorCode(values, now);
  if (dateErrorCode) {
    const dateRange = `${getEarliestCarryOutDate(now)} and ${getLatestCarryOutDate(now)}`;
    const message = `date must be between ${dateRange}; sameDay requires today's date and a time before 14:00 in Seoul`;
    throw new FieldRuleError('date', dateErrorCode, message);
  }
}

@Injectable()
export class RequestsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly newJobAlerts: NewJobAlertsService,
    private readonly partners: PartnersService,
    private readonly payments: PaymentsService,
    private readonly photos: PhotosService,
    private readonly quotas: QuotasService,
    private readonly reviews: ReviewsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async createRequest(
    userId: string,
    id: string,
    values: CreateCarryOutRequest,
  ): Promise<CarryOut> {
    const request = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) => this.insertRequest(manager, userId, id, values)),
      () => this.dataSource.manager.findOneBy(CarryOutRequestEntity, { id }),
    );
    return toCarryOut(request);
  }

  async listRequests(userId: string, query: PageQuery): Promise<Page<CarryOut>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(CarryOutRequestEntity, 'request')
      .where({ userId });
    const page = await findNewestFirstPage(queryBuilder, query);
    return mapPage(page, (request) => toCarryOut(applyDeadline(request, this.clock.now())));
  }

  async getOwnRequest(userId: string, id: string): Promise<CarryOutRequestEntity> {
    const request = await this.dataSource.manager.findOneBy(CarryOutRequestEntity, { id, userId });
    if (!request) {
      throw new NotFoundError('carry-out request', id);
    }
    return applyDeadline(request, this.clock.now());
  }

  async getDetail(userId: string, id: string): Promise<CarryOutDetail> {
    const { manager } = this.dataSource;
    const request = await this.getOwnRequest(userId, id);
    const claims = await manager.find(ClaimEntity, {
      where: { requestId: id },
      order: { createdAt: 'ASC' },
    });
    const pendingPayment = await this.payments.findPendingPayment(manager, id);
    return {
      ...toCarryOut(request),
      photos: await this.photos.findPhotos(manager, request.photoIds),
      completionPhotos: await this.photos.findPhotos(manager, request.completionPhotoIds),
      history: await this.listHistory(request),
      partner: request.partnerId
        ? await this.partners.getContact(manager, request.partnerId)
        : null,
      hasPendingPayment: pendingPayment !== null,
      pendingPayment,
      claims: claims.map(toClaim),
      review: await this.reviews.findReview(manager, id),
    };
  }

  /** An expiry shows at its deadline, whenever the expiry job runs. */
  private async listHistory({
    id,
    status,
    expiresAt,
  }: CarryOutRequestEntity): Promise<StatusChange[]> {
    const history = await this.statusHistory.listChanges(this.dataSource.manager, id);
    if (status !== 'expired') {
      return history;
    }
    const earlierChanges = history.filter((change) => change.status !== status);
    return [...earlierChanges, buildDeadlineChange(status, expiresAt)];
  }

  private async insertRequest(
    manager: EntityManager,
    userId: string,
    id: string,
    values: CreateCarryOutRequest,
  ): Promise<CarryOutRequestEntity> {
    const now = this.clock.now();
    assertRequestDate(values, now);
    await lockUnsuspendedUser(manager, userId);
    await this.quotas.consumeQuota(manager, userId, 'carry_out', () => manager.countBy(CarryOutRequestEntity, [{ userId, status: In(['open', 'quoted']), expiresAt: MoreThan(now) }, { userId, status: 'booked' }]));
    const address = await this.addresses.getAddressSnapshot(manager, userId, values.addressId);
    const { districtCode } = address;
    await this.photos.attachPhotos(manager, userId, values.photoIds, id);
    await manager.insert(CarryOutRequestEntity, {
      ...values,
      id,
      userId,
      address,
      districtCode,
      sameDay: values.date === getSeoulDate(now),
      status: 'open',
      expiresAt: getUnquotedExpiry(values.date, now),
      refundKrw: 0,
      completionPhotoIds: [],
      createdAt: now,
    });
    await this.statusHistory.recordChange(manager, [id], {
      status: 'open',
      actor: { type: 'resident', id: userId },
    });
    await this.newJobAlerts.enqueueAlerts(manager, {
      kind: 'carry_out',
      jobId: id,
      userId,
      districtCode,
    });
    return manager.findOneByOrFail(CarryOutRequestEntity, { id });
  }
}
