import {
  type Payout,
  type PayoutAccount,
  payoutAccountSchema,
  payoutSchema,
} from '@holgabun/contracts/billing/payouts';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Controller, Get, Post, Query } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { PayoutsService } from './payouts.service.ts';

@Controller('payouts')
export class PayoutsController {
  constructor(private readonly payouts: PayoutsService) {}

  @Get('outstanding')
  @Operation('List the payouts that a partner owes', createPageSchema(payoutSchema))
  listOutstandingPayouts(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Payout>> {
    return this.payouts.listOutstandingPayouts(userId, query);
  }

  @Get(':id/account')
  @Operation('Get a payout account', payoutAccountSchema)
  getPayoutAccount(@UserId() userId: string, @IdParam() id: string): Promise<PayoutAccount> {
    return this.payouts.getPayoutAccount(userId, id);
  }

  @Post(':id/transfer')
  @Idempotent()
  @Operation('Record a transfer', payoutSchema)
  recordTransfer(@UserId() userId: string, @IdParam() id: string): Promise<Payout> {
    return this.payouts.recordTransfer(userId, id);
  }

  @Post(':id/report-missing')
  @Idempotent()
  @Operation('Report a missing payout', payoutSchema)
  reportMissingPayout(@UserId() userId: string, @IdParam() id: string): Promise<Payout> {
    return this.payouts.reportMissingPayout(userId, id);
  }
}
