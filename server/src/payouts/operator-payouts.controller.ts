import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import {
  type OperatorPayout,
  type OperatorPayoutQuery,
  operatorPayoutQuerySchema,
  operatorPayoutSchema,
} from '@holgabun/contracts/payouts';
import { Body, Get, Post, Query } from '@nestjs/common';
import { IdParam, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { OperatorPayoutsService } from './operator-payouts.service.ts';

@OperatorController('payouts')
export class OperatorPayoutsController {
  constructor(private readonly payouts: OperatorPayoutsService) {}

  @Get()
  @Returns(createPageSchema(operatorPayoutSchema))
  listPayouts(
    @Query({ schema: operatorPayoutQuerySchema }) query: OperatorPayoutQuery,
  ): Promise<Page<OperatorPayout>> {
    return this.payouts.listPayouts(query);
  }

  @Get(':id')
  @Returns(operatorPayoutSchema)
  getPayout(@IdParam() id: string): Promise<OperatorPayout> {
    return this.payouts.getPayout(id);
  }

  @Post(':id/resolve')
  @Returns(operatorPayoutSchema)
  resolveReport(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorPayout> {
    return this.payouts.resolveReport(operatorId, id, reason);
  }
}
