import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type CarryOutAccess,
  carryOutAccessSchema,
  type CheckOffRequest,
  checkOffRequestSchema,
  type CreatePlanRequest,
  createPlanRequestSchema,
  type DisposalPlan,
  disposalPlanSchema,
  type MoveDeadlineRequest,
  moveDeadlineRequestSchema,
  type OfferLineRequest,
  offerLineRequestSchema,
  type RecordPlan,
  recordPlanSchema,
} from '@holgabun/contracts/disposal-plans/plans';
import {
  type ItemListQuery,
  itemListQuerySchema,
  type ItemMatch,
  itemMatchSchema,
  type PlanProposal,
  type PlanProposalQuery,
  planProposalQuerySchema,
  planProposalSchema,
} from '@holgabun/contracts/disposal-plans/proposals';
import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { DisposalPlansService } from './disposal-plans.service.ts';
import { PlanCreationService } from './plan-creation.service.ts';
import { PlanProposalsService } from './plan-proposals.service.ts';

@Controller('disposal-plans')
export class DisposalPlansController {
  constructor(
    private readonly creation: PlanCreationService,
    private readonly plans: DisposalPlansService,
    private readonly proposals: PlanProposalsService,
  ) {}

  @Get('item-matches')
  @Operation('Match a typed list to dictionary entries', createPageSchema(itemMatchSchema))
  matchItems(@Query({ schema: itemListQuerySchema }) { text }: ItemListQuery): Page<ItemMatch> {
    return this.proposals.matchItems(text);
  }

  @Get('proposal')
  @Operation('Propose the options for a list of items', planProposalSchema)
  proposePlan(
    @UserId() userId: string,
    @Query({ schema: planProposalQuerySchema }) query: PlanProposalQuery,
  ): Promise<PlanProposal> {
    return this.proposals.proposePlan(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Create a disposal plan', disposalPlanSchema)
  async createPlan(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createPlanRequestSchema }) request: CreatePlanRequest,
  ): Promise<DisposalPlan> {
    await this.creation.createPlan(userId, id, request);
    return this.plans.getPlan(userId, id);
  }

  @Post('line-offers')
  @Idempotent()
  @Operation('Offer a line of a paid order free until its put-out date', disposalPlanSchema)
  offerLine(
    @UserId() userId: string,
    @Body({ schema: offerLineRequestSchema }) request: OfferLineRequest,
  ): Promise<DisposalPlan> {
    return this.plans.offerLine(userId, request);
  }

  @Get('by-record/:id')
  @Operation('Find the disposal plan of an order, a post or a listing', recordPlanSchema)
  findPlanOfRecord(@UserId() userId: string, @IdParam() id: string): Promise<RecordPlan> {
    return this.plans.findPlanOfRecord(userId, id);
  }

  @Get(':id')
  @Operation('Get a disposal plan', disposalPlanSchema)
  getPlan(@UserId() userId: string, @IdParam() id: string): Promise<DisposalPlan> {
    return this.plans.getPlan(userId, id);
  }

  @Patch(':id')
  @Operation('Move the deadline of a disposal plan', disposalPlanSchema)
  moveDeadline(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: moveDeadlineRequestSchema }) { deadlineDate }: MoveDeadlineRequest,
  ): Promise<DisposalPlan> {
    return this.plans.moveDeadline(userId, id, deadlineDate);
  }

  @Patch(':id/checklist')
  @Operation('Mark an item as removed by the resident', disposalPlanSchema)
  checkOffItem(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: checkOffRequestSchema }) request: CheckOffRequest,
  ): Promise<DisposalPlan> {
    return this.plans.checkOffItem(userId, id, request);
  }

  @Post(':id/carry-out')
  @Idempotent()
  @Operation('Request carry-out quotes for what is left', disposalPlanSchema)
  requestCarryOut(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: carryOutAccessSchema }) access: CarryOutAccess,
  ): Promise<DisposalPlan> {
    return this.plans.requestCarryOut(userId, id, access);
  }

  @Post(':id/cancel')
  @Idempotent()
  @Operation('Cancel a disposal plan and its open records', disposalPlanSchema)
  cancelPlan(@UserId() userId: string, @IdParam() id: string): Promise<DisposalPlan> {
    return this.plans.cancelPlan(userId, id);
  }
}
