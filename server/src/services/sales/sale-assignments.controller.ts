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
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { SaleAssignmentsService } from './sale-assignments.service.ts';
import { SaleQueriesService } from './sale-queries.service.ts';

@Controller('partner/sale-listings')
export class SaleAssignmentsController {
  constructor(
    private readonly assignments: SaleAssignmentsService,
    private readonly queries: SaleQueriesService,
  ) {}

  @Get(':id')
  @Operation('Get a sale assignment', saleAssignmentSchema)
  getAssignment(@UserId() userId: string, @IdParam() id: string): Promise<SaleAssignment> {
    return this.queries.getAssignment(userId, id);
  }

  @Post(':id/schedule')
  @Idempotent()
  @Operation('Schedule a collection', saleAssignmentSchema)
  scheduleCollection(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: scheduleCollectionRequestSchema }) request: ScheduleCollectionRequest,
  ): Promise<SaleAssignment> {
    return this.assignments.scheduleCollection(userId, id, request);
  }

  @Post(':id/propose-price')
  @Idempotent()
  @Operation('Propose a lower price', saleAssignmentSchema)
  proposePrice(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: proposePriceRequestSchema }) request: ProposePriceRequest,
  ): Promise<SaleAssignment> {
    return this.assignments.proposePrice(userId, id, request);
  }

  @Post(':id/withdraw-price')
  @Idempotent()
  @Operation('Withdraw a proposed price', saleAssignmentSchema)
  withdrawPrice(@UserId() userId: string, @IdParam() id: string): Promise<SaleAssignment> {
    return this.assignments.withdrawPrice(userId, id);
  }

  @Post(':id/collect')
  @Idempotent()
  @Operation('Mark a sold item as collected', saleAssignmentSchema)
  collectItem(@UserId() userId: string, @IdParam() id: string): Promise<SaleAssignment> {
    return this.assignments.collectItem(userId, id);
  }

  @Post(':id/release')
  @Idempotent()
  @Operation('Release a sale assignment', saleAssignmentSchema)
  releaseAssignment(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<SaleAssignment> {
    return this.assignments.releaseAssignment(userId, id, reason);
  }
}
