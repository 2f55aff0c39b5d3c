import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type Bid,
  type BidQuery,
  bidQuerySchema,
  bidSchema,
  type OfferDecision,
  offerDecisionSchema,
  type PlaceBidRequest,
  placeBidRequestSchema,
  type SaleListingDetail,
  saleListingDetailSchema,
} from '@holgabun/contracts/sales/sales';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { BidQueriesService } from './bid-queries.service.ts';
import { BidsService } from './bids.service.ts';
import { SaleQueriesService } from './sale-queries.service.ts';

@Controller('bids')
export class BidsController {
  constructor(
    private readonly bidQueries: BidQueriesService,
    private readonly bids: BidsService,
    private readonly saleQueries: SaleQueriesService,
  ) {}

  @Get()
  @Operation('List bids', createPageSchema(bidSchema))
  listBids(
    @UserId() userId: string,
    @Query({ schema: bidQuerySchema }) query: BidQuery,
  ): Promise<Page<Bid>> {
    return this.bidQueries.listBids(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Place a bid', bidSchema)
  placeBid(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: placeBidRequestSchema }) request: PlaceBidRequest,
  ): Promise<Bid> {
    return this.bids.placeBid(userId, id, request);
  }

  @Delete(':id')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('Withdraw a bid')
  withdrawBid(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.bids.withdrawBid(userId, id);
  }

  @Post(':id/accept')
  @Idempotent()
  @Operation('Accept a bid', saleListingDetailSchema)
  async acceptBid(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: offerDecisionSchema }) decision: OfferDecision,
  ): Promise<SaleListingDetail> {
    const listingId = await this.bids.acceptBid(userId, id, decision);
    return this.saleQueries.getListing(userId, listingId);
  }
}
