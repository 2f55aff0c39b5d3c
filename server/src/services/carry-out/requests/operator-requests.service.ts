import { isAcceptingQuotes, isBookingOverdue } from '@holgabun/contracts/carry-out/carry-out-rules';
import type {
  CarryOutStatusFilter,
  OperatorCarryOut,
  OperatorCarryOutDetail,
  OperatorCarryOutQuery,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  type FindOptionsWhere,
  In,
  LessThan,
  LessThanOrEqual,
  MoreThan,
} from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { findNewestFirstPage } from '../../../platform/database/pagination.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import { PhotosService, selectPhotos } from '../../../platform/media/photos.service.ts';
import { UsersService } from '../../../identity/users/users.service.ts';
import { StatusHistoryService } from '../../../platform/status-history/status-history.service.ts';
import { toCarryOut } from '../carry-out-responses.ts';
import { ExtraChargesService } from '../changes/extra-charges.service.ts';
import { CarryOutRequestEntity } from './carry-out-request.entity.ts';
import { applyDeadline } from './request-state.ts';

/** Returns alternatives that together match the requests whose status at `now` is `status`. */
async function buildStatusFilters(
  manager: EntityManager,
  status: CarryOutStatusFilter,
  now: Date,
): Promise<FindOptionsWhere<CarryOutRequestEntity>[]> {
  if (status === 'overdue') {
    return [{ status: 'booked', date: LessThan(getSeoulDate(now)) }];
  }
  if (status === 'expired') {
    // A second alternative rules out the index by status, and has rows only until the expiry job runs.
    const dueFilter = { status: In(['open', 'quoted'] as const), expiresAt: LessThanOrEqual(now) };
    const dueCount = await manager.countBy(CarryOutRequestEntity, dueFilter);
    return dueCount > 0 ? [{ status }, dueFilter] : [{ status }];
  }
  return [isAcceptingQuotes(status) ? { status, expiresAt: MoreThan(now) } : { status }];
}

@Injectable()
export class OperatorRequestsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly extraCharges: ExtraChargesService,
    private readonly partners: PartnersService,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  async listRequests({ status, ...query }: OperatorCarryOutQuery): Promise<Page<OperatorCarryOut>> {
    const queryBuilder = this.dataSource.createQueryBuilder(CarryOutRequestEntity, 'request');
    if (status) {
      queryBuilder.where(
        await buildStatusFilters(this.dataSource.manager, status, this.clock.now()),
      );
    }
    const page = await findNewestFirstPage(queryBuilder, query);
    return { ...page, items: await this.describeRequests(page.items) };
  }

  async getRequest(id: string): Promise<OperatorCarryOutDetail> {
    const { manager } = this.dataSource;
    const [request] = await this.describeRequests(
      await manager.findBy(CarryOutRequestEntity, { id }),
    );
    if (!request) {
      throw new NotFoundError('carry-out request', id);
    }
    return { ...request, history: await this.statusHistory.listChanges(manager, id) };
  }

  /** Adds both parties, the extra charges and the photos, with one statement for each. */
  async describeRequests(requests: CarryOutRequestEntity[]): Promise<OperatorCarryOut[]> {
    const { manager } = this.dataSource;
    const userIds = requests.map((request) => request.userId);
    const partnerIds = requests.flatMap((request) => request.partnerId ?? []);
    const photoIds = requests.flatMap((request) => [
      ...request.photoIds,
      ...request.completionPhotoIds,
    ]);
    const customers = await this.users.findContacts(manager, userIds);
    const partners = await this.partners.findSummaries(manager, partnerIds);
    const photosById = await this.photos.findPhotosById(manager, photoIds);
    const extraCharges = await this.extraCharges.listCharges(
      manager,
      requests.map((request) => request.id),
    );
    const now = this.clock.now();
    return requests.map((request) => ({
      ...toCarryOut(applyDeadline(request, now)),
      isOverdue: isBookingOverdue(request, now),
      extraCharges: extraCharges.filter((charge) => charge.requestId === request.id),
      customerName: customers.get(request.userId)?.displayName ?? null,
      customerPhone: customers.get(request.userId)?.phone ?? null,
      partnerId: request.partnerId,
      businessName: partners.get(request.partnerId ?? '')?.businessName ?? null,
      photos: selectPhotos(photosById, request.photoIds),
      completionPhotos: selectPhotos(photosById, request.completionPhotoIds),
    }));
  }
}
