import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import {
  type OperatorRefundQuery,
  operatorRefundQuerySchema,
  type Refund,
  refundSchema,
} from '@holgabun/contracts/payments';
import { Get, Post, Query } from '@nestjs/common';
import { IdParam, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { RefundsService } from './refunds.service.ts';

@OperatorController('refunds')
export class OperatorRefundsController {
  constructor(private readonly refunds: RefundsService) {}

  @Get()
  @Returns(createPageSchema(refundSchema))
  listRefunds(
    @Query({ schema: operatorRefundQuerySchema }) query: OperatorRefundQuery,
  ): Promise<Page<Refund>> {
    return this.refunds.listRefunds(query);
  }

  @Post(':id/retry')
  @Returns(refundSchema)
  retryRefund(@OperatorId() operatorId: string, @IdParam() id: string): Promise<Refund> {
    return this.refunds.retryRefund(operatorId, id);
  }
}
