import type {
  CarryOutAssignment,
  AssignmentBooking,
} from '@holgabun/contracts/carry-out/carry-out';
import {
  isAcceptingQuotes,
  isPriceClaimPeriodOpen,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
import { assertJobVisible } from '../../../partners/accounts/job-visibility.ts';
import { toPartnerSummary } from '../../../partners/accounts/partner-responses.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import { ReviewsService } from '../../../partners/accounts/reviews.service.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../../platform/status-history/status-history.service.ts';
import { toCarryOut, toQuote } from '../carry-out-responses.ts';
import { QuoteEntity } from '../quotes/quote.entity.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import { applyDeadline, isPaid, type PaidRequest } from '../requests/request-state.ts';

/** Builds a partner's view field by field, because a request holds the address and another partner's price. */
@Injectable()
export class CarryOutAssignmentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly partners: PartnersService,
    private readonly photos: PhotosService,
    private readonly reviews: ReviewsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async getAssignment(userId: string, id: string): Promise<CarryOutAssignment> {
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

  private async getBooking(request: PaidRequest): Promise<AssignmentBooking> {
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
