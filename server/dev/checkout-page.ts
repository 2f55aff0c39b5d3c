import { PAYMENT_RETURN_URL } from '@holgabun/contracts/billing/payments';
import { idSchema } from '@holgabun/contracts/common/fields';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { z } from 'zod';
import type { ChargeRequest } from '../src/billing/payments/payment-gateway.ts';
import { NotFoundError } from '../src/platform/http/api-error.ts';
import { parseInput } from '../src/platform/http/validation.ts';
import { CHECKOUT_PATH, type FakePaymentGateway } from '../test/support/fake-payment-gateway.ts';

const pageParamsSchema = z.object({ paymentId: idSchema });
const choiceParamsSchema = pageParamsSchema.extend({ choice: z.enum(['pay', 'decline', 'close']) });

/** `description` is a constant of the server, so the page contains no text from a user. */
function renderCheckoutPage({ paymentId, description, amountKrw }: ChargeRequest): string {
  const path = `${CHECKOUT_PATH}/${paymentId}`;
  return `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>테스트 결제</title>
<style>
  body { max-width: 24rem; margin: 3rem auto; padding: 0 20px; font-family: system-ui; color: #111827 }
  a { display: block; margin-top: 12px; padding: 16px; border-radius: 16px; background: #e2e8f0;
    color: inherit; font-weight: 700; text-align: center; text-decoration: none }
  a:first-of-type { background: #15803d; color: white }
</style>
<p>테스트 결제예요. 실제로 청구되지 않아요.<br>Test gateway. No money is charged.</p>
<h1>${description}<br>${amountKrw.toLocaleString('ko-KR')}원</h1>
<a href="${path}/pay">결제 Pay</a>
<a href="${path}/decline">거절 Decline</a>
<a href="${path}/close">닫기 Close</a>
</html>`;
}

/** Serves the fake gateway's checkout page. A phone's browser opens it, so it is not limited to loopback. */
export function registerCheckoutPage(
  application: NestFastifyApplication,
  gateway: FakePaymentGateway,
): void {
  const fastify = application.getHttpAdapter().getInstance();

  function getChargeRequest(paymentId: string): ChargeRequest {
    const request = gateway.findChargeRequest(paymentId);
    if (!request) {
      throw new NotFoundError('charge', paymentId);
    }
    return request;
  }

  // The page must be on the host by which the paying phone reaches this server.
  fastify.addHook('onRequest', async ({ url, protocol, host }) => {
    if (url.startsWith('/payments')) {
      gateway.checkoutOrigin = `${protocol}://${host}`;
    }
  });

  fastify.get(`${CHECKOUT_PATH}/:paymentId`, async (request, reply) => {
    const { paymentId } = parseInput(pageParamsSchema, request.params);
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .send(renderCheckoutPage(getChargeRequest(paymentId)));
  });

  fastify.get(`${CHECKOUT_PATH}/:paymentId/:choice`, async (request, reply) => {
    const { paymentId, choice } = parseInput(choiceParamsSchema, request.params);
    const chargeRequest = getChargeRequest(paymentId);
    if (choice !== 'close') {
      gateway.settleCharge(chargeRequest.paymentId, choice === 'pay' ? 'paid' : 'failed');
    }
    return reply.redirect(PAYMENT_RETURN_URL);
  });
}
