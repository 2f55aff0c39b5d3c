import { type Claim, claimSchema } from '@holgabun/contracts/carry-out-claims';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import {
  type ApproveClaimRequest,
  approveClaimRequestSchema,
  type OperatorClaim,
  type OperatorClaimQuery,
  operatorClaimQuerySchema,
  operatorClaimSchema,
} from '@holgabun/contracts/operator-carry-out';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Body, Get, Post, Query } from '@nestjs/common';
import { IdParam, OperatorController, OperatorId, Returns } from '../../http/route-decorators.ts';
import { OperatorClaimsService } from './operator-claims.service.ts';

@OperatorController('claims')
export class OperatorClaimsController {
  constructor(private readonly claims: OperatorClaimsService) {}

  @Get()
  @Returns(createPageSchema(operatorClaimSchema))
  listClaims(
    @Query({ schema: operatorClaimQuerySchema }) query: OperatorClaimQuery,
  ): Promise<Page<OperatorClaim>> {
    return this.claims.listClaims(query);
  }

  @Post(':id/approve')
  @Returns(claimSchema)
  approveClaim(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: approveClaimRequestSchema }) approval: ApproveClaimRequest,
  ): Promise<Claim> {
    return this.claims.approveClaim(operatorId, id, approval);
  }

  @Post(':id/reject')
  @Returns(claimSchema)
  rejectClaim(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<Claim> {
    return this.claims.rejectClaim(operatorId, id, reason);
  }
}
