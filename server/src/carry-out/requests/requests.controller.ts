import {
  type CarryOut,
  type CarryOutDetail,
  carryOutDetailSchema,
  carryOutSchema,
  type CreateCarryOutRequest,
  createCarryOutRequestSchema,
} from '@holgabun/contracts/carry-out';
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
import { NewRecordId } from '../../http/idempotency.ts';
import { IdParam, Returns, UserId } from '../../http/route-decorators.ts';
import { CancellationsService } from '../bookings/cancellations.service.ts';
import { JobProgressService } from '../bookings/job-progress.service.ts';
import { RequestsService } from './requests.service.ts';

@Controller('carry-out')
export class RequestsController {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly jobProgress: JobProgressService,
    private readonly requests: RequestsService,
  ) {}

  @Get()
  @Returns(createPageSchema(carryOutSchema))
  listRequests(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CarryOut>> {
    return this.requests.listRequests(userId, query);
  }

  @Post()
  @Returns(carryOutSchema)
  createRequest(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createCarryOutRequestSchema }) values: CreateCarryOutRequest,
  ): Promise<CarryOut> {
    return this.requests.createRequest(userId, id, values);
  }

  @Get(':id')
  @Returns(carryOutDetailSchema)
  getRequest(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutDetail> {
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/cancel')
  @Returns(carryOutDetailSchema)
  async cancelRequest(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutDetail> {
    await this.cancellations.cancelAsResident(userId, id);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/no-show')
  @Returns(carryOutDetailSchema)
  async reportNoShow(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutDetail> {
    await this.cancellations.reportNoShow(userId, id);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/confirm')
  @Returns(carryOutDetailSchema)
  async confirmJob(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutDetail> {
    await this.jobProgress.confirmJob(userId, id);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/review')
  @Returns(reviewSchema)
  reviewJob(
    @UserId() userId: string,
    @IdParam() id: string,
    @NewRecordId() reviewId: string,
    @Body({ schema: createReviewRequestSchema }) review: CreateReviewRequest,
  ): Promise<Review> {
    return this.jobProgress.reviewJob(userId, id, { ...review, id: reviewId });
  }
}
