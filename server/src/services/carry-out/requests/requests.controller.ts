import {
  type CarryOut,
  type CarryOutDetail,
  carryOutDetailSchema,
  carryOutSchema,
  type CreateCarryOutRequest,
  createCarryOutRequestSchema,
  type UpdateCarryOutRequest,
  updateCarryOutRequestSchema,
} from '@holgabun/contracts/carry-out/carry-out';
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
import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { CancellationsService } from '../bookings/cancellations.service.ts';
import { AssignmentProgressService } from '../bookings/assignment-progress.service.ts';
import { RequestEditsService } from './request-edits.service.ts';
import { RequestsService } from './requests.service.ts';

@Controller('carry-out')
export class RequestsController {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly assignmentProgress: AssignmentProgressService,
    private readonly requestEdits: RequestEditsService,
    private readonly requests: RequestsService,
  ) {}

  @Get()
  @Operation('List carry-out requests', createPageSchema(carryOutSchema))
  listRequests(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CarryOut>> {
    return this.requests.listRequests(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Create a carry-out request', carryOutSchema)
  createRequest(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createCarryOutRequestSchema }) values: CreateCarryOutRequest,
  ): Promise<CarryOut> {
    return this.requests.createRequest(userId, id, values);
  }

  @Get(':id')
  @Operation('Get a carry-out request', carryOutDetailSchema)
  getRequest(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutDetail> {
    return this.requests.getDetail(userId, id);
  }

  @Put(':id')
  @Operation('Edit a carry-out request that is not booked', carryOutDetailSchema)
  async editRequest(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: updateCarryOutRequestSchema }) values: UpdateCarryOutRequest,
  ): Promise<CarryOutDetail> {
    await this.requestEdits.editAsResident(userId, id, values);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/cancel')
  @Idempotent()
  @Operation('Cancel a carry-out request', carryOutDetailSchema)
  async cancelRequest(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutDetail> {
    await this.cancellations.cancelAsResident(userId, id);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/no-show')
  @Idempotent()
  @Operation('Report a no-show', carryOutDetailSchema)
  async reportNoShow(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutDetail> {
    await this.cancellations.reportNoShow(userId, id);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/confirm')
  @Idempotent()
  @Operation('Confirm a completed carry-out', carryOutDetailSchema)
  async confirmAssignment(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<CarryOutDetail> {
    await this.assignmentProgress.confirmAssignment(userId, id);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/review')
  @Idempotent()
  @Operation('Review a completed carry-out', reviewSchema)
  reviewAssignment(
    @UserId() userId: string,
    @IdParam() id: string,
    @NewRecordId() reviewId: string,
    @Body({ schema: createReviewRequestSchema }) review: CreateReviewRequest,
  ): Promise<Review> {
    return this.assignmentProgress.reviewAssignment(userId, id, { ...review, id: reviewId });
  }
}
