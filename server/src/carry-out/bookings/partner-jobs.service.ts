import type { CarryOutJob, JobBooking } from '@holgabun/contracts/carry-out';
import { isAcceptingQuotes, isPriceClaimPeriodOpen } from '@holgabun/contracts/carry-out-rules';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../clock/clock.ts';
import { NotFoundError } from '../../http/api-error.ts';
import { assertJobVisible } from '../../partners/job-visibility.ts';
import { toPartnerSummary } from '../../partners/partner-responses.ts';
import { PartnersService } from '../../partners/partners.service.ts';
import { ReviewsService } from '../../partners/reviews.service.ts';
import { PhotosService } from '../../photos/photos.service.ts';
import { StatusHistoryService } from '../../status-history/status-history.service.ts';
import { toCarryOut, toQuote } from '../carry-out-responses.ts';
import { QuoteEntity } from '../quotes/quote.entity.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import { applyDeadline, isPaid, type PaidRequest } from '../requests/request-state.ts';

/** Builds a partner's view field by field, because a request holds the address and a rival's price. */
@Injectable()
export class PartnerJobsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly partners: PartnersService,
    private readonly photos: PhotosService,
    private readonly reviews: ReviewsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async getJob(userId: string, id: string): Promise<CarryOutJob> {
    const { manager } = this.dataSource;
    const partner = await this.partners.getApprovedPartner(manager, userId, 'carry_out');
    const request = await manager.findOneBy(CarryOutRequestEntity, { id });
    if (!request) {
      throw new NotFoundError('job', id);
    }
    const quote = await manager.findOneBy(QuoteEntity, { requestId: id, partnerId: partner.id });
    // A partner keeps access to a job that they quoted on, even after they leave its region.
    if (!quote) {
      assertJobVisible(partner, request);
    }
    const { items, floor, hasLift, date, sameDay, status, expiresAt, createdAt } = toCarryOut(
      applyDeadline(request, this.clock.now()),
    );
    const isOwnBooking = isPaid(request) && request.partnerId === partner.id;
    // Photos show the resident's home, so other partners see them only while they can quote.
    const arePhotosVisible = isOwnBooking ? status !== 'cancelled' : isAcceptingQuotes(status);
    return {
      id,
      items,
      floor,
      hasLift,
      date,
      sameDay,
      status,
      expiresAt,
      createdAt,
      districtName: request.address.districtName,
      neighborhood: request.address.neighborhood,
      photos: arePhotosVisible ? await this.photos.findPhotos(manager, request.photoIds) : [],
      quote: quote && toQuote(quote, toPartnerSummary(partner), request.chosenQuoteId),
      booking: isOwnBooking ? await this.getBooking(request) : null,
    };
  }

  private async getBooking(request: PaidRequest): Promise<JobBooking> {
    const { manager } = this.dataSource;
    const { refundKrw, startedAt, completedAt, confirmedAt } = toCarryOut(request);
    const needsContact =
      request.status === 'booked' || isPriceClaimPeriodOpen(request, this.clock.now());
    return {
      priceKrw: request.priceKrw,
      refundKrw,
      startedAt,
      completedAt,
      confirmedAt,
      settlementReadyAt: request.settlementReadyAt?.toISOString() ?? null,
      customer: needsContact ? await this.partners.getCustomerContact(manager, request) : null,
      completionPhotos: await this.photos.findPhotos(manager, request.completionPhotoIds),
      history: await this.statusHistory.listChanges(manager, request.id),
      review: await this.reviews.findReview(manager, request.id),
    };
  }
}
