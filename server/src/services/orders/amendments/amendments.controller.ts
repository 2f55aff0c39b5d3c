import {
  type CreateAmendmentRequest,
  createAmendmentRequestSchema,
} from '@holgabun/contracts/orders/amendments';
import { type OrderAmendment, orderAmendmentSchema } from '@holgabun/contracts/orders/orders';
import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { AmendmentsService } from './amendments.service.ts';

@Controller('orders/:id/amendments')
export class AmendmentsController {
  constructor(private readonly amendments: AmendmentsService) {}

  @Post()
  @Idempotent()
  @Operation('Amend an order', orderAmendmentSchema)
  createAmendment(
    @UserId() userId: string,
    @IdParam() orderId: string,
    @NewRecordId() id: string,
    @Body({ schema: createAmendmentRequestSchema }) request: CreateAmendmentRequest,
  ): Promise<OrderAmendment> {
    return this.amendments.createAmendment(userId, orderId, { ...request, id });
  }

  @Delete('pending')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('Discard the unpaid amendment of an order')
  discardAmendment(@UserId() userId: string, @IdParam() orderId: string): Promise<void> {
    return this.amendments.discardAmendment(userId, orderId);
  }
}
