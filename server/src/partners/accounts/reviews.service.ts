import type { RecordType } from '@holgabun/contracts/common/records';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { JOB_RECORD_TYPES } from '@holgabun/contracts/partners/job-board';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import type { Review } from '@holgabun/contracts/partners/reviews';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, IsNull } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { isUniqueViolation } from '../../platform/database/sql.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { PartnerEntity } from './partner.entity.ts';
import { PartnersService } from './partners.service.ts';
import { ReviewEntity } from './review.entity.ts';

export type ReviewSubmission = Pick<ReviewEntity, 'id' | 'rating' | 'text'>;
export type NewReview = Omit<ReviewEntity, 'removedAt' | 'createdAt'>;

const AUTHOR_RECORD_TYPES: Record<PartnerKind, RecordType> = {
  carry_out: 'carry_out',
  purchase: 'sale_listing',
  clothes: 'clothes_pickup',
};

/** The text of an author who requested deletion is hidden. Their rating still counts. */
function toReview(review: ReviewEntity, displayNames: Map<string, string>): Review {
  const authorName = displayNames.get(review.userId) ?? null;
  const isRemoved = review.removedAt !== null;
  return {
    id: review.id,
    kind: review.kind,
    rating: review.rating,
    text: authorName === null || isRemoved ? '' : review.text,
    authorName,
    isRemoved,
    createdAt: review.createdAt.toISOString(),
  };
}

async function subtractRating(
  manager: EntityManager,
  { partnerId, rating }: ReviewEntity,
): Promise<void> {
  await manager.decrement(PartnerEntity, { id: partnerId }, 'ratingSum', rating);
  await manager.decrement(PartnerEntity, { id: partnerId }, 'reviewCount', 1);
}

@Injectable()
export class ReviewsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly users: UsersService,
  ) {}

  /**
   * The caller has checked that the assignment is complete and belongs to `userId`. It must not
   * hold its lock, because every other transaction locks the partner first.
   */
  async createReview(newReview: NewReview): Promise<Review> {
    const review = await createIdempotentRecord(
      () => this.storeReview(newReview),
      () => this.dataSource.manager.findOneBy(ReviewEntity, { id: newReview.id }),
    );
    return toReview(
      review,
      await this.users.findDisplayNames(this.dataSource.manager, [review.userId]),
    );
  }

  async findReview(manager: EntityManager, jobId: string): Promise<Review | null> {
    const review = await manager.findOneBy(ReviewEntity, { jobId });
    return review && toReview(review, await this.users.findDisplayNames(manager, [review.userId]));
  }

  async listReviews(partnerId: string, query: PageQuery): Promise<Page<Review>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(ReviewEntity, 'review')
      .where({ partnerId, removedAt: IsNull() });
    const page = await findNewestFirstPage(queryBuilder, query);
    const authorIds = page.items.map((review) => review.userId);
    const displayNames = await this.users.findDisplayNames(this.dataSource.manager, authorIds);
    return mapPage(page, (review) => toReview(review, displayNames));
  }

  /** Throws a 404 for a removed review. */
  async getPublishedReview(manager: EntityManager, id: string): Promise<ReviewEntity> {
    const review = await manager.findOneBy(ReviewEntity, { id, removedAt: IsNull() });
    if (!review) {
      throw new NotFoundError('review', id);
    }
    return review;
  }

  /** Hides the review, subtracts it from the partner's rating and notifies its author. Idempotent. */
  async removeReview(manager: EntityManager, id: string): Promise<void> {
    const review = await lockRecord(manager, ReviewEntity, { id }, 'review');
    if (review.removedAt) {
      return;
    }
    const { userId, jobId, kind } = review;
    await manager.update(ReviewEntity, id, { removedAt: this.clock.now() });
    await subtractRating(manager, review);
    const subject = await this.notifications.findSubject(manager, userId, jobId);
    await this.notifications.notifyUsers(manager, [
      {
        userId,
        type: 'review_removed',
        recordType: AUTHOR_RECORD_TYPES[kind],
        recordId: jobId,
        params: { ...subject, date: getSeoulDate(review.createdAt) },
      },
    ]);
  }

  /** For assignments whose retention period has ended. The caller holds their partners' locks. */
  async deleteReviews(manager: EntityManager, jobIds: string[]): Promise<void> {
    const jobId = Any(jobIds);
    const publishedReviews = await manager.find(ReviewEntity, {
      where: { jobId, removedAt: IsNull() },
      lock: { mode: 'pessimistic_write' },
    });
    for (const review of publishedReviews) {
      await subtractRating(manager, review);
    }
    await manager.delete(ReviewEntity, { jobId });
  }

  private async storeReview(newReview: NewReview): Promise<ReviewEntity> {
    const review = { ...newReview, removedAt: null, createdAt: this.clock.now() };
    try {
      await this.dataSource.transaction((manager) => this.insertReview(manager, review));
    } catch (error) {
      throw isUniqueViolation(error)
        ? new ApiError('ALREADY_EXISTS', `assignment ${review.jobId} already has a review`)
        : error;
    }
    return review;
  }

  private async insertReview(manager: EntityManager, review: ReviewEntity): Promise<void> {
    const { partnerId, jobId, kind, rating } = review;
    await manager.insert(ReviewEntity, review);
    await manager.increment(PartnerEntity, { id: partnerId }, 'ratingSum', rating);
    await manager.increment(PartnerEntity, { id: partnerId }, 'reviewCount', 1);
    const userIds = await this.partners.findUserIds(manager, [partnerId]);
    const subject = await this.notifications.findSubject(manager, review.userId, jobId);
    await this.notifications.notifyUsers(
      manager,
      userIds.map((userId) => ({
        userId,
        type: 'review_received',
        recordType: JOB_RECORD_TYPES[kind],
        recordId: jobId,
        params: { ...subject, rating },
      })),
    );
  }
}
