import {
  type ClothesPickup,
  type ClothesPickupDetail,
  clothesPickupDetailSchema,
  clothesPickupSchema,
  type CreateClothesPickupRequest,
  createClothesPickupRequestSchema,
  type ReschedulePickupRequest,
  reschedulePickupRequestSchema,
} from '@holgabun/contracts/clothes/clothes';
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
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { ClothesPickupsService } from './clothes-pickups.service.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';

@Controller('clothes-pickups')
export class ClothesPickupsController {
  constructor(
    private readonly pickups: ClothesPickupsService,
    private readonly queries: ClothesQueriesService,
  ) {}

  @Post()
  @Idempotent()
  @Operation('Create a clothes pickup', clothesPickupDetailSchema)
  createPickup(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createClothesPickupRequestSchema }) request: CreateClothesPickupRequest,
  ): Promise<ClothesPickupDetail> {
    return this.pickups.createPickup(userId, id, request);
  }

  @Get()
  @Operation('List clothes pickups', createPageSchema(clothesPickupSchema))
  listPickups(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ClothesPickup>> {
    return this.queries.listPickups(userId, query);
  }

  @Get(':id')
  @Operation('Get a clothes pickup', clothesPickupDetailSchema)
  getPickup(@UserId() userId: string, @IdParam() id: string): Promise<ClothesPickupDetail> {
    return this.queries.getPickup(userId, id);
  }

  @Post(':id/reschedule')
  @Idempotent()
  @Operation('Reschedule a clothes pickup', clothesPickupDetailSchema)
  reschedulePickup(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reschedulePickupRequestSchema }) request: ReschedulePickupRequest,
  ): Promise<ClothesPickupDetail> {
    return this.pickups.reschedulePickup(userId, id, request);
  }

  @Post(':id/replace-partner')
  @Idempotent()
  @Operation('Look for another partner after a missed pickup', clothesPickupDetailSchema)
  replacePartner(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reschedulePickupRequestSchema }) request: ReschedulePickupRequest,
  ): Promise<ClothesPickupDetail> {
    return this.pickups.replacePartner(userId, id, request);
  }

  @Post(':id/cancel')
  @Idempotent()
  @Operation('Cancel a clothes pickup', clothesPickupDetailSchema)
  cancelPickup(@UserId() userId: string, @IdParam() id: string): Promise<ClothesPickupDetail> {
    return this.pickups.cancelPickup(userId, id);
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
    return this.pickups.reviewPartner(userId, id, { ...request, id: reviewId });
  }
}
