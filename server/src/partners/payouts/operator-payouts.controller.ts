import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type OperatorPayout,
  type OperatorPayoutDetail,
  operatorPayoutDetailSchema,
  type OperatorPayoutQuery,
  operatorPayoutQuerySchema,
  operatorPayoutSchema,
  type ResolvePayoutRequest,
  resolvePayoutRequestSchema,
} from '@holgabun/contracts/billing/payouts';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorPayoutsService } from './operator-payouts.service.ts';

@OperatorController('payouts')
export class OperatorPayoutsController {
  constructor(private readonly payouts: OperatorPayoutsService) {}

  @Get()
  @RequiresPermission('manage_payouts')
  @Operation('List payouts', createPageSchema(operatorPayoutSchema))
  listPayouts(
    @Query({ schema: operatorPayoutQuerySchema }) query: OperatorPayoutQuery,
  ): Promise<Page<OperatorPayout>> {
    return this.payouts.listPayouts(query);
  }

  @Get(':id')
  @RequiresPermission('manage_payouts')
  @Operation('Get a payout', operatorPayoutDetailSchema)
  getPayout(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorPayoutDetail> {
    return this.payouts.getPayout(operatorId, id);
  }

  @Post(':id/resolve')
  @Idempotent()
  @RequiresPermission('manage_payouts')
  @Operation('Record a payout as paid, still due or written off', operatorPayoutSchema)
  resolvePayout(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: resolvePayoutRequestSchema }) request: ResolvePayoutRequest,
  ): Promise<OperatorPayout> {
    return this.payouts.resolvePayout(operatorId, id, request);
  }
}
