import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type OperatorRefundQuery,
  operatorRefundQuerySchema,
  type Refund,
  refundSchema,
  type RefundTransfer,
  refundTransferSchema,
} from '@holgabun/contracts/billing/payments';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { RefundsService } from './refunds.service.ts';

@OperatorController('refunds')
export class OperatorRefundsController {
  constructor(private readonly refunds: RefundsService) {}

  @Get()
  @RequiresPermission('manage_refunds')
  @Operation('List refunds', createPageSchema(refundSchema))
  listRefunds(
    @Query({ schema: operatorRefundQuerySchema }) query: OperatorRefundQuery,
  ): Promise<Page<Refund>> {
    return this.refunds.listRefunds(query);
  }

  @Post(':id/retry')
  @Idempotent()
  @RequiresPermission('manage_refunds')
  @Operation('Retry a refund', refundSchema)
  retryRefund(@OperatorId() operatorId: string, @IdParam() id: string): Promise<Refund> {
    return this.refunds.retryRefund(operatorId, id);
  }

  @Post(':id/stop-retries')
  @Idempotent()
  @RequiresPermission('manage_payouts')
  @Operation('Stop the retries of a refund that the gateway rejects', refundSchema)
  stopRefundRetries(@OperatorId() operatorId: string, @IdParam() id: string): Promise<Refund> {
    return this.refunds.stopRetries(operatorId, id);
  }

  @Post(':id/resume-retries')
  @Idempotent()
  @RequiresPermission('manage_payouts')
  @Operation('Resume the retries of a refund', refundSchema)
  resumeRefundRetries(@OperatorId() operatorId: string, @IdParam() id: string): Promise<Refund> {
    return this.refunds.resumeRetries(operatorId, id);
  }

  @Post(':id/transfer')
  @Idempotent()
  @RequiresPermission('manage_payouts')
  @Operation('Record the bank transfer of a refund whose retries are stopped', refundSchema)
  recordRefundTransfer(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: refundTransferSchema }) transfer: RefundTransfer,
  ): Promise<Refund> {
    return this.refunds.recordTransfer(operatorId, id, transfer);
  }
}
