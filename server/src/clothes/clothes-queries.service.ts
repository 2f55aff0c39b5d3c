import type {
  ClothesJob,
  ClothesPickup,
  ClothesPickupDetail,
  ClothesProgress,
} from '@holgabun/contracts/clothes';
import { isPickupClaimable } from '@holgabun/contracts/clothes-rules';
import type { Page, PageQuery } from '@holgabun/contracts/pagination';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { findNewestFirstPage, mapPage } from '../database/pagination.ts';
import { NotFoundError } from '../http/api-error.ts';
import { assertJobVisible } from '../partners/job-visibility.ts';
import { PartnersService } from '../partners/partners.service.ts';
import { ReviewsService } from '../partners/reviews.service.ts';
import { PayoutsService } from '../payouts/payouts.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { selectAssignmentHistory } from '../pickups/assignment-history.ts';
import { StatusHistoryService } from '../status-history/status-history.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { toClothesPickup, toClothesSummary } from './clothes-responses.ts';

/** A pickup as its resident sees it, and as a partner does. */
@Injectable()
export class ClothesQueriesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly partners: PartnersService,
    private readonly payouts: PayoutsService,
    private readonly photos: PhotosService,
    private readonly reviews: ReviewsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listPickups(userId: string, query: PageQuery): Promise<Page<ClothesPickup>> {
    const queryBuilder = this.manager
      .createQueryBuilder(ClothesPickupEntity, 'pickup')
      .where({ userId });
    const page = await findNewestFirstPage(queryBuilder, query);
    return mapPage(page, (pickup) => toClothesPickup(pickup, this.clock.now()));
  }

  async getPickup(userId: string, id: string): Promise<ClothesPickupDetail> {
    const pickup = await this.manager.findOneBy(ClothesPickupEntity, { id, userId });
    if (!pickup) {
      throw new NotFoundError('clothes pickup', id);
    }
    const { partnerId, collectedAt } = pickup;
    return {
      ...toClothesPickup(pickup, this.clock.now()),
      ...(await this.loadProgress(pickup)),
      partner: partnerId ? await this.partners.getContact(this.manager, partnerId) : null,
      review: collectedAt && (await this.reviews.findReview(this.manager, id)),
    };
  }

  async getJob(userId: string, id: string): Promise<ClothesJob> {
    const partner = await this.partners.getApprovedPartner(this.manager, userId, 'clothes');
    const pickup = await this.manager.findOneBy(ClothesPickupEntity, { id });
    if (!pickup) {
      throw new NotFoundError('job', id);
    }
    const job = {
      ...toClothesSummary(pickup),
      districtName: pickup.address.districtName,
      neighborhood: pickup.address.neighborhood,
      isClaimable: isPickupClaimable(pickup, this.clock.now()),
    };
    if (pickup.partnerId !== partner.id) {
      assertJobVisible(partner, pickup);
      return { ...job, actualKg: null, payoutKrw: null, assignment: null };
    }
    const progress = await this.loadProgress(pickup);
    const history = selectAssignmentHistory(progress.history, 'claimed');
    const customer = await this.partners.getCustomerContact(this.manager, pickup);
    return { ...job, assignment: { ...progress, history, customer } };
  }

  private async loadProgress({
    id,
    scalePhotoIds,
    collectedAt,
  }: ClothesPickupEntity): Promise<ClothesProgress> {
    return {
      scalePhotos: await this.photos.findPhotos(this.manager, scalePhotoIds),
      payout: collectedAt && (await this.payouts.findPayout(this.manager, id)),
      history: await this.statusHistory.listChanges(this.manager, id),
    };
  }
}
