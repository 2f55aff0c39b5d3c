import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import {
  type ProposePriceRequest,
  proposePriceRequestSchema,
  type SaleJob,
  saleJobSchema,
  type ScheduleCollectionRequest,
  scheduleCollectionRequestSchema,
} from '@holgabun/contracts/sales';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { SaleJobsService } from './sale-jobs.service.ts';
import { SaleQueriesService } from './sale-queries.service.ts';

@Controller('partner/sale-listings')
export class SaleJobsController {
  constructor(
    private readonly jobs: SaleJobsService,
    private readonly queries: SaleQueriesService,
  ) {}

  @Get(':id')
  @Returns(saleJobSchema)
  getJob(@UserId() userId: string, @IdParam() id: string): Promise<SaleJob> {
    return this.queries.getJob(userId, id);
  }

  @Post(':id/schedule')
  @Returns(saleJobSchema)
  scheduleCollection(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: scheduleCollectionRequestSchema }) request: ScheduleCollectionRequest,
  ): Promise<SaleJob> {
    return this.jobs.scheduleCollection(userId, id, request);
  }

  @Post(':id/propose-price')
  @Returns(saleJobSchema)
  proposePrice(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: proposePriceRequestSchema }) request: ProposePriceRequest,
  ): Promise<SaleJob> {
    return this.jobs.proposePrice(userId, id, request);
  }

  @Post(':id/collect')
  @Returns(saleJobSchema)
  collectItem(@UserId() userId: string, @IdParam() id: string): Promise<SaleJob> {
    return this.jobs.collectItem(userId, id);
  }

  @Post(':id/release')
  @Returns(saleJobSchema)
  releaseJob(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<SaleJob> {
    return this.jobs.releaseJob(userId, id, reason);
  }
}
