import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStandIns } from '../../dev/stand-ins.ts';
import { ProviderClient } from '../../src/platform/providers/provider-client.ts';
import { HttpPaymentGateway } from '../../src/billing/payments/http-payment-gateway.ts';
import { HttpSmsSender } from '../../src/platform/providers/http-sms-sender.ts';
import { PROVIDER_SECRET, startProviderServer } from '../support/provider-server.ts';

let provider;
let baseUrl;

beforeEach(async () => {
  provider = createStandIns();
  const server = await startProviderServer(provider);
  baseUrl = server.baseUrl;
  return server.close;
});

function createClient(options) {
  return new ProviderClient({ baseUrl, secret: PROVIDER_SECRET, ...options });
}

describe('HttpSmsSender', () => {
  const message = { idempotencyKey: 'key-1', phone: '01012345678', text: '인증번호 123456' };

  it('delivers a message with its idempotency key', async () => {
    await new HttpSmsSender(createClient()).sendMessage(message);

    expect(provider.smsSender.listMessages(message.phone)).toEqual([message]);
  });

  it('throws when the provider refuses the secret', async () => {
    await expect(
      new HttpSmsSender(createClient({ secret: 'wrong' })).sendMessage(message),
    ).rejects.toThrow('status 401');
  });
});

describe('HttpPaymentGateway', () => {
  const request = {
    paymentId: randomUUID(),
    orderRef: randomUUID(),
    amountKrw: 7000,
    description: '신고필증',
    expiresAt: new Date(),
  };

  it.each([
    ['paid', 'paid'],
    ['failed', 'failed'],
    ['slow', 'pending'],
  ])('reads a %s charge as %s', async (paymentOutcome, status) => {
    provider.paymentGateway.setOutcomes({ paymentOutcome });

    expect(await new HttpPaymentGateway(createClient()).createCharge(request)).toMatchObject({
      status,
    });
  });

  it('finds a charge by its payment id', async () => {
    const gateway = new HttpPaymentGateway(createClient());
    await gateway.createCharge(request);

    expect(await gateway.findCharge(request.paymentId)).toMatchObject({ status: 'paid' });
  });

  it('returns null for a charge that the gateway never received', async () => {
    expect(await new HttpPaymentGateway(createClient()).findCharge(request.paymentId)).toBeNull();
  });

  it.each(['refunded', 'failed'])('reads a %s refund', async (refundOutcome) => {
    provider.paymentGateway.setOutcomes({ refundOutcome });
    const refund = { refundId: randomUUID(), paymentId: request.paymentId, amountKrw: 7000 };

    expect(await new HttpPaymentGateway(createClient()).refundCharge(refund)).toBe(refundOutcome);
  });

  it('fails a charge that arrives after its cancellation', async () => {
    const gateway = new HttpPaymentGateway(createClient());
    const paymentId = randomUUID();

    await gateway.cancelCharge(paymentId);

    expect((await gateway.createCharge({ ...request, paymentId })).status).toBe('failed');
  });

  it('throws on a timeout', async () => {
    vi.spyOn(provider.paymentGateway, 'createCharge').mockReturnValue(new Promise(() => undefined));

    await expect(
      new HttpPaymentGateway(createClient({ timeoutMs: 50 })).createCharge(request),
    ).rejects.toThrow('timeout');
  });

  it('rejects a checkout URL that is not https', async () => {
    vi.spyOn(provider.paymentGateway, 'createCharge').mockResolvedValue({
      status: 'pending',
      providerRef: '1',
      checkoutUrl: 'http://pay.example',
    });

    await expect(new HttpPaymentGateway(createClient()).createCharge(request)).rejects.toThrow(
      'checkoutUrl',
    );
  });
});
