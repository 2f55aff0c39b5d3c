import type {
  ClothesAssignment,
  ClothesPickup,
  ClothesPickupDetail,
  ClothesProgress,
} from '@holgabun/contracts/clothes/clothes';
import { isPickupClaimable } from '@holgabun/contracts/clothes/clothes-rules';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { isPayoutOutstanding } from '@holgabun/contracts/billing/payouts';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { TradePartiesService } from '../../partners/payouts/trade-parties.service.ts';
import { toVisit } from '../../partners/payouts/trade.ts';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { ReviewsService } from '../../partners/accounts/reviews.service.ts';
import { PayoutsService } from '../../partners/payouts/payouts.service.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { selectAssignmentHistory } from '../../platform/status-history/assignment-history.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { toClothesPickup, toClothesSummary } from './clothes-responses.ts';

/** A pickup as its resident sees it, and as a partner does. */
@Injectable()
export class ClothesQueriesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly parties: TradePartiesService,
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

  async getAssignment(userId: string, id: string): Promise<ClothesAssignment> {
    const pickup = await this.manager.findOneBy(ClothesPickupEntity, { id });
    const partner = await this.parties.getViewingPartner(this.manager, userId, 'clothes', pickup);
    if (!pickup) {
      throw new NotFoundError('job', id);
    }
    const unassignedView = this.toUnassignedView(pickup);
    if (pickup.partnerId !== partner.id) {
      await this.partners.assertJobVisible(this.manager, partner, pickup);
      return { ...unassignedView, actualKg: null, payoutKrw: null };
    }
    const progress = await this.loadProgress(pickup);
    const history = selectAssignmentHistory(progress.history, 'claimed');
    const { payout } = progress;
    const needsContact = payout ? isPayoutOutstanding(payout) : pickup.status === 'booked';
    const customer =
      needsContact && partner.status === 'approved'
        ? await this.partners.getCustomerContact(this.manager, pickup)
        : null;
    return {
      ...unassignedView,
      userId: pickup.userId,
      addressId: pickup.addressId,
      assignment: { ...progress, ...toVisit(pickup, this.clock.now()), history, customer },
    };
  }

  /** The response to a release. The partner may no longer cover the pickup's region. */
  async getReleasedAssignment(id: string): Promise<ClothesAssignment> {
    const pickup = await this.manager.findOneByOrFail(ClothesPickupEntity, { id });
    return this.toUnassignedView(pickup);
  }

  private toUnassignedView(pickup: ClothesPickupEntity): ClothesAssignment {
    return {
      ...toClothesSummary(pickup),
      districtName: pickup.address.districtName,
      neighborhood: pickup.address.neighborhood,
      isClaimable: isPickupClaimable(pickup, this.clock.now()),
      userId: null,
      addressId: null,
      assignment: null,
    };
  }

  private async loadProgress({
    id,
    scalePhotoIds,
    collectedAt,
  }: ClothesPickupEntity): Promise<ClothesProgress> {
    const history = await this.statusHistory.listChanges(this.manager, id);
    return {
      scalePhotos: await this.photos.findPhotos(this.manager, scalePhotoIds),
      payout: collectedAt && (await this.payouts.findPayout(this.manager, id)),
      // The pickup's own change to `paid` shows the transfer.
      history: history.filter((change) => change.status !== 'payout_transferred'),
    };
  }
}
