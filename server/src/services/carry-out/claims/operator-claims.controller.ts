import { type Claim, claimSchema } from '@holgabun/contracts/carry-out/carry-out-claims';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import {
  type ApproveClaimRequest,
  approveClaimRequestSchema,
  type OperatorClaim,
  type OperatorClaimDetail,
  operatorClaimDetailSchema,
  type OperatorClaimQuery,
  operatorClaimQuerySchema,
  operatorClaimSchema,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { OperatorClaimsService } from './operator-claims.service.ts';

@OperatorController('claims')
export class OperatorClaimsController {
  constructor(private readonly claims: OperatorClaimsService) {}

  @Get()
  @RequiresPermission('read_records')
  @Operation('List disputes and price claims', createPageSchema(operatorClaimSchema))
  listClaims(
    @Query({ schema: operatorClaimQuerySchema }) query: OperatorClaimQuery,
  ): Promise<Page<OperatorClaim>> {
    return this.claims.listClaims(query);
  }

  @Get(':id')
  @RequiresPermission('read_records')
  @Operation('Get a dispute or a price claim', operatorClaimDetailSchema)
  getClaim(@IdParam() id: string): Promise<OperatorClaimDetail> {
    return this.claims.getClaim(id);
  }

  @Post(':id/approve')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Approve a claim', claimSchema)
  approveClaim(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: approveClaimRequestSchema }) approval: ApproveClaimRequest,
  ): Promise<Claim> {
    return this.claims.approveClaim(operatorId, id, approval);
  }

  @Post(':id/reject')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Reject a claim', claimSchema)
  rejectClaim(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<Claim> {
    return this.claims.rejectClaim(operatorId, id, reason);
  }

  @Post(':id/reopen')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Reopen a rejected claim', claimSchema)
  reopenClaim(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<Claim> {
    return this.claims.reopenClaim(operatorId, id, reason);
  }

  @Post(':id/compensate')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation("Restore the partner's earnings after a wrong approval", claimSchema)
  compensatePartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<Claim> {
    return this.claims.compensatePartner(operatorId, id, reason);
  }
}
