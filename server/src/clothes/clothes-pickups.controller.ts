import {
  type ClothesPickup,
  type ClothesPickupDetail,
  clothesPickupDetailSchema,
  clothesPickupSchema,
  type CreateClothesPickupRequest,
  createClothesPickupRequestSchema,
  type ReschedulePickupRequest,
  reschedulePickupRequestSchema,
} from '@holgabun/contracts/clothes';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/pagination';
import {
  type CreateReviewRequest,
  createReviewRequestSchema,
  type Review,
  reviewSchema,
} from '@holgabun/contracts/reviews';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../http/idempotency.ts';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { ClothesPickupsService } from './clothes-pickups.service.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';

@Controller('clothes-pickups')
export class ClothesPickupsController {
  constructor(
    private readonly pickups: ClothesPickupsService,
    private readonly queries: ClothesQueriesService,
  ) {}

  @Post()
  @Returns(clothesPickupDetailSchema)
  createPickup(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createClothesPickupRequestSchema }) request: CreateClothesPickupRequest,
  ): Promise<ClothesPickupDetail> {
    return this.pickups.createPickup(userId, id, request);
  }

  @Get()
  @Returns(createPageSchema(clothesPickupSchema))
  listPickups(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ClothesPickup>> {
    return this.queries.listPickups(userId, query);
  }

  @Get(':id')
  @Returns(clothesPickupDetailSchema)
  getPickup(@UserId() userId: string, @IdParam() id: string): Promise<ClothesPickupDetail> {
    return this.queries.getPickup(userId, id);
  }

  @Post(':id/reschedule')
  @Returns(clothesPickupDetailSchema)
  reschedulePickup(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reschedulePickupRequestSchema }) { pickupDate }: ReschedulePickupRequest,
  ): Promise<ClothesPickupDetail> {
    return this.pickups.reschedulePickup(userId, id, pickupDate);
  }

  @Post(':id/cancel')
  @Returns(clothesPickupDetailSchema)
  cancelPickup(@UserId() userId: string, @IdParam() id: string): Promise<ClothesPickupDetail> {
    return this.pickups.cancelPickup(userId, id);
  }

  @Post(':id/review')
  @Returns(reviewSchema)
  reviewPartner(
    @UserId() userId: string,
    @IdParam() id: string,
    @NewRecordId() reviewId: string,
    @Body({ schema: createReviewRequestSchema }) request: CreateReviewRequest,
  ): Promise<Review> {
    return this.pickups.reviewPartner(userId, id, { ...request, id: reviewId });
  }
}
