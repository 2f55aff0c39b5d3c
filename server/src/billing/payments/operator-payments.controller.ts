import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type OperatorPaymentQuery,
  operatorPaymentQuerySchema,
  type Payment,
  paymentSchema,
} from '@holgabun/contracts/billing/payments';
import { Get, Query } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { PaymentsService } from './payments.service.ts';

@OperatorController('payments')
export class OperatorPaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Get()
  @RequiresPermission('read_payments')
  @Operation('List payments', createPageSchema(paymentSchema))
  listPayments(
    @Query({ schema: operatorPaymentQuerySchema }) query: OperatorPaymentQuery,
  ): Promise<Page<Payment>> {
    return this.payments.listPayments(query);
  }
}
