import type {
  CarryOut,
  CarryOutDetail,
  CreateCarryOutRequest,
} from '@holgabun/contracts/carry-out/carry-out';
import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { formatItemsTitle } from '@holgabun/contracts/carry-out/item-list';
import { getUnquotedExpiry } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { StatusChange } from '@holgabun/contracts/common/status-history';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, MoreThan } from 'typeorm';
import { AddressesService } from '../../../catalog/addresses/addresses.service.ts';
import { lockUnsuspendedUser } from '../../../identity/users/active-user-lock.ts';
import { Clock } from '../../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../../platform/database/pagination.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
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
import { assertTimeWindowOpen } from '../../../partners/accounts/time-window-checks.ts';
import { ExtraChargesService } from '../changes/extra-charges.service.ts';
import { QuoteEntity } from '../quotes/quote.entity.ts';
import { ClaimEntity } from '../claims/claim.entity.ts';
import { CarryOutRequestEntity } from './carry-out-request.entity.ts';
import { applyDeadline, assertRequestDate, findOpenDateProposal, isPaid } from './request-state.ts';
import { listStickerOrders } from './sticker-order-queries.ts';

export interface NewCarryOutRequest extends CreateCarryOutRequest {
  id: string;
  userId: string;
  address: AddressSnapshot;
}

@Injectable()
export class RequestsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly extraCharges: ExtraChargesService,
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
        this.dataSource.transaction(async (manager) => {
          await lockUnsuspendedUser(manager, userId);
          const address = await this.addresses.getAddressSnapshot(
            manager,
            userId,
            values.addressId,
          );
          return this.insertRequest(manager, { ...values, id, userId, address });
        }),
      () => this.dataSource.manager.findOneBy(CarryOutRequestEntity, { id }),
    );
    return toCarryOut(request);
  }

  /** The caller holds `lockUnsuspendedUser`. Checks the date, the time window and the quota. */
  async insertRequest(
    manager: EntityManager,
    values: NewCarryOutRequest,
  ): Promise<CarryOutRequestEntity> {
    const { id, userId, date, items } = values;
    const { districtCode, neighborhood } = values.address;
    const now = this.clock.now();
    assertRequestDate(values, now);
    assertTimeWindowOpen('timeWindow', date, values.timeWindow, now);
    await this.quotas.consumeQuota(manager, userId, 'carry_out', () =>
      manager.countBy(CarryOutRequestEntity, [
        { userId, status: In(['open', 'quoted']), expiresAt: MoreThan(now) },
        { userId, status: 'booked' },
      ]),
    );
    await this.photos.attachPhotos(manager, userId, values.photoIds, id);
    await manager.insert(CarryOutRequestEntity, {
      ...values,
      districtCode,
      sameDay: date === getSeoulDate(now),
      status: 'open',
      expiresAt: getUnquotedExpiry(date, now),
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
      params: { title: formatItemsTitle(items), neighborhood, date },
    });
    return manager.findOneByOrFail(CarryOutRequestEntity, { id });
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
    const bookedQuote = isPaid(request)
      ? await manager.findOneBy(QuoteEntity, { requestId: id, partnerId: request.partnerId })
      : null;
    return {
      ...toCarryOut(request),
      threadId: bookedQuote?.threadId ?? null,
      dateProposal: findOpenDateProposal(request, this.clock.now()),
      extraCharges: isPaid(request) ? await this.extraCharges.listCharges(manager, [id]) : [],
      stickerOrders: request.status === 'booked' ? await listStickerOrders(manager, id) : [],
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
}
