import {
  type ClothesAssignment,
  clothesAssignmentSchema,
  type CorrectWeightRequest,
  correctWeightRequestSchema,
  type WeighClothesRequest,
  weighClothesRequestSchema,
} from '@holgabun/contracts/clothes/clothes';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { ClothesAssignmentsService } from './clothes-assignments.service.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';

@Controller()
export class ClothesAssignmentsController {
  constructor(
    private readonly assignments: ClothesAssignmentsService,
    private readonly queries: ClothesQueriesService,
  ) {}

  @Get('partner/clothes-pickups/:id')
  @Operation('Get a clothes assignment', clothesAssignmentSchema)
  getAssignment(@UserId() userId: string, @IdParam() id: string): Promise<ClothesAssignment> {
    return this.queries.getAssignment(userId, id);
  }

  @Post('clothes-pickups/:id/claim')
  @Idempotent()
  @Operation('Claim a clothes assignment', clothesAssignmentSchema)
  claimAssignment(@UserId() userId: string, @IdParam() id: string): Promise<ClothesAssignment> {
    return this.assignments.claimAssignment(userId, id);
  }

  @Post('clothes-pickups/:id/weigh')
  @Idempotent()
  @Operation('Record the weight of a clothes pickup', clothesAssignmentSchema)
  weighClothes(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: weighClothesRequestSchema }) request: WeighClothesRequest,
  ): Promise<ClothesAssignment> {
    return this.assignments.weighClothes(userId, id, request);
  }

  @Post('clothes-pickups/:id/correct-weight')
  @Idempotent()
  @Operation('Correct the weight before the payout', clothesAssignmentSchema)
  correctWeight(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: correctWeightRequestSchema }) request: CorrectWeightRequest,
  ): Promise<ClothesAssignment> {
    return this.assignments.correctWeight(userId, id, request);
  }

  @Post('clothes-pickups/:id/release')
  @Idempotent()
  @Operation('Release a clothes assignment', clothesAssignmentSchema)
  releaseAssignment(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<ClothesAssignment> {
    return this.assignments.releaseAssignment(userId, id, reason);
  }
}
