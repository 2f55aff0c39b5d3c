import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import {
  type OperatorPaymentQuery,
  operatorPaymentQuerySchema,
  type Payment,
  paymentSchema,
} from '@holgabun/contracts/payments';
import { Get, Query } from '@nestjs/common';
import { OperatorController, Returns } from '../http/route-decorators.ts';
import { PaymentsService } from './payments.service.ts';

@OperatorController('payments')
export class OperatorPaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Get()
  @Returns(createPageSchema(paymentSchema))
  listPayments(
    @Query({ schema: operatorPaymentQuerySchema }) query: OperatorPaymentQuery,
  ): Promise<Page<Payment>> {
    return this.payments.listPayments(query);
  }
}
