import type {
  CarryOutAssignment,
  AssignmentBooking,
} from '@holgabun/contracts/carry-out/carry-out';
import {
  isAcceptingQuotes,
  isPriceClaimPeriodOpen,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ClaimWithPhotos } from '@holgabun/contracts/carry-out/carry-out-claims';
import type { CustomerContact } from '@holgabun/contracts/partners/partners';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { LedgerService } from '../../../partners/settlements/ledger.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
import { toPartnerSummary } from '../../../partners/accounts/partner-responses.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import { ReviewsService } from '../../../partners/accounts/reviews.service.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../../platform/status-history/status-history.service.ts';
import {
  listClaimPhotoIds,
  toCarryOut,
  toClaimWithPhotos,
  toQuote,
} from '../carry-out-responses.ts';
import { ExtraChargesService } from '../changes/extra-charges.service.ts';
import { ClaimEntity } from '../claims/claim.entity.ts';
import { QuoteEntity } from '../quotes/quote.entity.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import {
  applyDeadline,
  findOpenDateProposal,
  isPaid,
  type PaidRequest,
} from '../requests/request-state.ts';
import { listStickerOrders } from '../requests/sticker-order-queries.ts';

/** Builds a partner's view field by field, because a request holds the address and another partner's price. */
@Injectable()
export class CarryOutAssignmentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly extraCharges: ExtraChargesService,
    private readonly ledger: LedgerService,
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
      throw new NotFoundError('carry-out request', id);
    }
    const quote = await manager.findOneBy(QuoteEntity, { requestId: id, partnerId: partner.id });
    // A partner keeps access to a request that they quoted on, even after they leave its region.
    if (!quote) {
      await this.partners.assertJobVisible(manager, partner, request);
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
      timeWindow: request.timeWindow,
      needsDismantling: request.needsDismantling,
      needsLadderTruck: request.needsLadderTruck,
      revision: request.revision,
      status,
      expiresAt,
      createdAt,
      districtName: request.address.districtName,
      neighborhood: request.address.neighborhood,
      photos: arePhotosVisible ? await this.photos.findPhotos(manager, request.photoIds) : [],
      quote: quote && toQuote(quote, toPartnerSummary(partner), request, this.clock.now()),
      booking: isOwnBooking ? await this.getBooking(request, quote?.threadId ?? null) : null,
    };
  }

  private async getBooking(
    request: PaidRequest,
    threadId: string | null,
  ): Promise<AssignmentBooking> {
    const { manager } = this.dataSource;
    const { refundKrw, startedAt, completedAt, confirmedAt } = toCarryOut(request);

    return {
      priceKrw: request.priceKrw,
      extraKrw: request.extraKrw,
      refundKrw,
      compensationKrw: refundKrw > 0 ? await this.ledger.sumCompensations(manager, request.id) : 0,
      threadId,
      dateProposal: findOpenDateProposal(request, this.clock.now()),
      extraCharges: await this.extraCharges.listCharges(manager, [request.id]),
      reservationNos: await this.listReservationNos(request),
      dispute: await this.findDispute(request),
      startedAt,
      completedAt,
      confirmedAt,
      settlementReadyAt: request.settlementReadyAt?.toISOString() ?? null,
      customer: await this.findCustomer(request),
      completionPhotos: await this.photos.findPhotos(manager, request.completionPhotoIds),
      history: await this.statusHistory.listChanges(manager, request.id),
      review: await this.reviews.findReview(manager, request.id),
    };
  }

  private async findCustomer(request: PaidRequest): Promise<CustomerContact | null> {
    const isBooked = request.status === 'booked';
    if (!isBooked && !isPriceClaimPeriodOpen(request, this.clock.now())) {
      return null;
    }
    const contact = await this.partners.getCustomerContact(this.dataSource.manager, request);
    // A started assignment outlives the customer's deletion request, and needs the address to end.
    return isBooked ? { ...contact, address: request.address } : contact;
  }

  private async listReservationNos({ id, status, date }: PaidRequest): Promise<string[]> {
    const orders = status === 'booked' ? await listStickerOrders(this.dataSource.manager, id) : [];
    return orders.filter((order) => order.putOutDate === date).map((order) => order.reservationNo);
  }

  private async findDispute({ id: requestId }: PaidRequest): Promise<ClaimWithPhotos | null> {
    const { manager } = this.dataSource;
    const dispute = await manager.findOneBy(ClaimEntity, { requestId, type: 'dispute' });
    if (!dispute) {
      return null;
    }
    const photosById = await this.photos.findPhotosById(manager, listClaimPhotoIds(dispute));
    // An operator writes `rejectionReason` for the resident.
    return { ...toClaimWithPhotos(dispute, photosById), rejectionReason: null };
  }
}
