import { PAYMENT_RETURN_URL } from '@holgabun/contracts/billing/payments';
import { z } from 'zod';
import type { ProviderClient } from '../../platform/providers/provider-client.ts';
import type {
  Charge,
  ChargeRequest,
  PaymentGateway,
  RefundOutcome,
  RefundRequest,
} from './payment-gateway.ts';

const chargeSchema = z.object({
  status: z.enum(['pending', 'paid', 'failed']),
  providerRef: z.string(),
  checkoutUrl: z.url({ protocol: /^https$/ }).nullish(),
});

const refundResponseSchema = z.object({ status: z.enum(['refunded', 'failed']) });

/** Implements the gateway contract in docs/payments.md. */
export class HttpPaymentGateway implements PaymentGateway {
  constructor(private readonly client: ProviderClient) {}

  async createCharge(request: ChargeRequest): Promise<Charge> {
    const body = { ...request, returnUrl: PAYMENT_RETURN_URL };
    return chargeSchema.parse(await this.client.post('/charges', request.paymentId, body));
  }

  async findCharge(paymentId: string): Promise<Charge | null> {
    return chargeSchema.nullable().parse(await this.client.get(`/charges/${paymentId}`));
  }

  async cancelCharge(paymentId: string): Promise<Charge> {
    const path = `/charges/${paymentId}/cancel`;
    return chargeSchema.parse(await this.client.post(path, `cancel-${paymentId}`, {}));
  }

  async refundCharge(request: RefundRequest): Promise<RefundOutcome> {
    return refundResponseSchema.parse(await this.client.post('/refunds', request.refundId, request))
      .status;
  }
}
