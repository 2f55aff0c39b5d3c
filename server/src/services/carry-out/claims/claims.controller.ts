import {
  type Claim,
  claimSchema,
  type DisputeRequest,
  disputeRequestSchema,
  type PriceClaimRequest,
  priceClaimRequestSchema,
} from '@holgabun/contracts/carry-out/carry-out-claims';
import { Body, Controller, Post } from '@nestjs/common';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { ClaimsService } from './claims.service.ts';

@Controller('carry-out')
export class ClaimsController {
  constructor(private readonly claims: ClaimsService) {}

  @Post(':id/price-claim')
  @Idempotent()
  @Operation('Create a price claim', claimSchema)
  createPriceClaim(
    @UserId() userId: string,
    @IdParam() requestId: string,
    @NewRecordId() id: string,
    @Body({ schema: priceClaimRequestSchema }) values: PriceClaimRequest,
  ): Promise<Claim> {
    return this.claims.createPriceClaim(userId, { id, requestId }, values);
  }

  @Post(':id/dispute')
  @Idempotent()
  @Operation('Create a dispute', claimSchema)
  createDispute(
    @UserId() userId: string,
    @IdParam() requestId: string,
    @NewRecordId() id: string,
    @Body({ schema: disputeRequestSchema }) values: DisputeRequest,
  ): Promise<Claim> {
    return this.claims.createDispute(userId, { id, requestId }, values);
  }
}
