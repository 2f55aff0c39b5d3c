import {
  type CreatePaymentRequest,
  createPaymentRequestSchema,
  type Payment,
  paymentSchema,
  type PaymentWebhook,
  paymentWebhookSchema,
} from '@holgabun/contracts/billing/payments';
import { Body, Controller, Get, Headers, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Config } from '../../platform/config/config.ts';
import { isValidSignature } from '../../platform/crypto/signatures.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { Access, IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { ChargesService } from './charges.service.ts';
import { PaymentsService } from './payments.service.ts';

@Controller('payments')
export class PaymentsController {
  constructor(
    private readonly config: Config,
    private readonly charges: ChargesService,
    private readonly payments: PaymentsService,
  ) {}

  @Post()
  @Idempotent()
  @Operation('Create a payment', paymentSchema)
  createPayment(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createPaymentRequestSchema }) request: CreatePaymentRequest,
  ): Promise<Payment> {
    return this.payments.createPayment(userId, id, request);
  }

  @Get(':id')
  @Operation('Get a payment', paymentSchema)
  getPayment(@UserId() userId: string, @IdParam() id: string): Promise<Payment> {
    return this.payments.getPayment(userId, id);
  }

  @Post(':id/cancel')
  @Idempotent()
  @Operation('Abandon a pending payment', paymentSchema)
  cancelPayment(@UserId() userId: string, @IdParam() id: string): Promise<Payment> {
    return this.payments.cancelPayment(userId, id);
  }

  /** A webhook carries no result. It only triggers a query, so a repeated one is harmless. */
  @Post('webhook')
  @Access('public')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('Receive a payment gateway webhook')
  async receiveWebhook(
    @Body({ schema: paymentWebhookSchema }) { paymentId }: PaymentWebhook,
    @Headers('x-signature') signature?: string,
  ): Promise<void> {
    if (!signature || !isValidSignature(this.config.paymentWebhookSecret, paymentId, signature)) {
      throw new ApiError('UNAUTHENTICATED', 'X-Signature must be the HMAC-SHA256 of paymentId');
    }
    await this.charges.refreshChargeById(paymentId);
  }
}
