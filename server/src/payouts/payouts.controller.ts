import {
  type Payout,
  type PayoutAccount,
  payoutAccountSchema,
  payoutSchema,
} from '@holgabun/contracts/payouts';
import { Controller, Get, Post } from '@nestjs/common';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { PayoutsService } from './payouts.service.ts';

@Controller('payouts')
export class PayoutsController {
  constructor(private readonly payouts: PayoutsService) {}

  @Get(':id/account')
  @Returns(payoutAccountSchema)
  getPayoutAccount(@UserId() userId: string, @IdParam() id: string): Promise<PayoutAccount> {
    return this.payouts.getPayoutAccount(userId, id);
  }

  @Post(':id/transfer')
  @Returns(payoutSchema)
  recordTransfer(@UserId() userId: string, @IdParam() id: string): Promise<Payout> {
    return this.payouts.recordTransfer(userId, id);
  }

  @Post(':id/report-missing')
  @Returns(payoutSchema)
  reportMissingPayout(@UserId() userId: string, @IdParam() id: string): Promise<Payout> {
    return this.payouts.reportMissingPayout(userId, id);
  }
}
