import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import {
  type ProposePriceRequest,
  proposePriceRequestSchema,
  type SaleAssignment,
  saleAssignmentSchema,
  type ScheduleCollectionRequest,
  scheduleCollectionRequestSchema,
} from '@holgabun/contracts/sales/sales';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { SaleAssignmentsService } from './sale-assignments.service.ts';
import { SaleQueriesService } from './sale-queries.service.ts';

@Controller('partner/sale-listings')
export class SaleAssignmentsController {
  constructor(
    private readonly jobs: SaleAssignmentsService,
    private readonly queries: SaleQueriesService,
  ) {}

  @Get(':id')
  @Operation('Get a sale assignment', saleAssignmentSchema)
  getAssignment(@UserId() userId: string, @IdParam() id: string): Promise<SaleAssignment> {
    return this.queries.getAssignment(userId, id);
  }

  @Post(':id/schedule')
  @Operation('Schedule a collection', saleAssignmentSchema)
  scheduleCollection(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: scheduleCollectionRequestSchema }) request: ScheduleCollectionRequest,
  ): Promise<SaleAssignment> {
    return this.jobs.scheduleCollection(userId, id, request);
  }

  @Post(':id/propose-price')
  @Operation('Propose a lower price', saleAssignmentSchema)
  proposePrice(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: proposePriceRequestSchema }) request: ProposePriceRequest,
  ): Promise<SaleAssignment> {
    return this.jobs.proposePrice(userId, id, request);
  }

  @Post(':id/collect')
  @Operation('Mark a sold item as collected', saleAssignmentSchema)
  collectItem(@UserId() userId: string, @IdParam() id: string): Promise<SaleAssignment> {
    return this.jobs.collectItem(userId, id);
  }

  @Post(':id/release')
  @Operation('Release a sale assignment', saleAssignmentSchema)
  releaseAssignment(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<SaleAssignment> {
    return this.jobs.releaseAssignment(userId, id, reason);
  }
}
