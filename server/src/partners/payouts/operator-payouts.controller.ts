import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type OperatorPayout,
  type OperatorPayoutQuery,
  operatorPayoutQuerySchema,
  operatorPayoutSchema,
} from '@holgabun/contracts/billing/payouts';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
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
  @Operation('Get a payout', operatorPayoutSchema)
  getPayout(@IdParam() id: string): Promise<OperatorPayout> {
    return this.payouts.getPayout(id);
  }

  @Post(':id/resolve')
  @RequiresPermission('manage_payouts')
  @Operation('Resolve a report of a missing payout', operatorPayoutSchema)
  resolveReport(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorPayout> {
    return this.payouts.resolveReport(operatorId, id, reason);
  }
}
