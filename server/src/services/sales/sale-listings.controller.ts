import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import {
  type CreateReviewRequest,
  createReviewRequestSchema,
  type Review,
  reviewSchema,
} from '@holgabun/contracts/partners/reviews';
import {
  type CreateSaleListingRequest,
  createSaleListingRequestSchema,
  type OfferDecision,
  offerDecisionSchema,
  type SaleListing,
  type SaleListingDetail,
  saleListingDetailSchema,
  saleListingSchema,
  type ScheduleCollectionRequest,
  scheduleCollectionRequestSchema,
} from '@holgabun/contracts/sales/sales';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { SaleListingsService } from './sale-listings.service.ts';
import { SaleQueriesService } from './sale-queries.service.ts';

@Controller('sale-listings')
export class SaleListingsController {
  constructor(
    private readonly listings: SaleListingsService,
    private readonly queries: SaleQueriesService,
  ) {}

  @Post()
  @Idempotent()
  @Operation('Create a sale listing', saleListingDetailSchema)
  createListing(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createSaleListingRequestSchema }) request: CreateSaleListingRequest,
  ): Promise<SaleListingDetail> {
    return this.listings.createListing(userId, id, request);
  }

  @Get()
  @Operation('List sale listings', createPageSchema(saleListingSchema))
  listListings(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SaleListing>> {
    return this.queries.listListings(userId, query);
  }

  @Get(':id')
  @Operation('Get a sale listing', saleListingDetailSchema)
  getListing(@UserId() userId: string, @IdParam() id: string): Promise<SaleListingDetail> {
    return this.queries.getListing(userId, id);
  }

  @Post(':id/cancel')
  @Idempotent()
  @Operation('Cancel a sale listing', saleListingDetailSchema)
  cancelListing(@UserId() userId: string, @IdParam() id: string): Promise<SaleListingDetail> {
    return this.listings.cancelListing(userId, id);
  }

  @Post(':id/reschedule')
  @Idempotent()
  @Operation('Move the collection of a sold item', saleListingDetailSchema)
  rescheduleCollection(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: scheduleCollectionRequestSchema }) request: ScheduleCollectionRequest,
  ): Promise<SaleListingDetail> {
    return this.listings.rescheduleCollection(userId, id, request);
  }

  @Post(':id/replace-partner')
  @Idempotent()
  @Operation('Take new bids after a missed pickup', saleListingDetailSchema)
  replacePartner(@UserId() userId: string, @IdParam() id: string): Promise<SaleListingDetail> {
    return this.listings.replacePartner(userId, id);
  }

  @Post(':id/approve-price')
  @Idempotent()
  @Operation('Approve a price', saleListingDetailSchema)
  approvePrice(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: offerDecisionSchema }) decision: OfferDecision,
  ): Promise<SaleListingDetail> {
    return this.listings.decidePrice(userId, id, 'price_approved', decision);
  }

  @Post(':id/decline-price')
  @Idempotent()
  @Operation('Decline a price', saleListingDetailSchema)
  declinePrice(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: offerDecisionSchema }) decision: OfferDecision,
  ): Promise<SaleListingDetail> {
    return this.listings.decidePrice(userId, id, 'price_declined', decision);
  }

  @Post(':id/review')
  @Idempotent()
  @Operation('Review the partner', reviewSchema)
  reviewPartner(
    @UserId() userId: string,
    @IdParam() id: string,
    @NewRecordId() reviewId: string,
    @Body({ schema: createReviewRequestSchema }) request: CreateReviewRequest,
  ): Promise<Review> {
    return this.listings.reviewPartner(userId, id, { ...request, id: reviewId });
  }
}
