import { setTimeout as sleep } from 'node:timers/promises';
import { FakePaymentGateway } from '../../support/fake-payment-gateway.ts';

// Longer than the server's 7 s timeout.
const STALL_DURATION_MS = 8000;

/** A gateway that declines, delays, loses requests and responses, and repeats webhooks. */
export class FaultyGateway extends FakePaymentGateway {
  isFaulty = true;

  constructor({ hasChance, sendWebhook }) {
    super();
    this.hasChance = (probability) => this.isFaulty && hasChance(probability);
    this.sendWebhook = sendWebhook;
  }

  stopFaults() {
    this.isFaulty = false;
    this.setOutcomes({ paymentOutcome: 'paid', refundOutcome: 'refunded' });
  }

  createCharge(request) {
    return this.injectFaults(() => {
      while (this.hasChance(0.3)) {
        this.sendWebhook(request.paymentId);
      }
      return super.createCharge(request);
    });
  }

  findCharge(paymentId) {
    return this.injectFaults(() => super.findCharge(paymentId));
  }

  refundCharge(request) {
    return this.injectFaults(() => super.refundCharge(request));
  }

  choosePaymentOutcome() {
    if (this.hasChance(0.05)) {
      return 'slow';
    }
    return this.hasChance(0.1) ? 'failed' : 'paid';
  }

  async injectFaults(processRequest) {
    if (this.hasChance(0.03)) {
      throw new Error('injected failure before the request was processed');
    }
    this.setOutcomes({
      paymentOutcome: this.choosePaymentOutcome(),
      refundOutcome: this.hasChance(0.1) ? 'failed' : 'refunded',
    });
    const result = await processRequest();
    if (this.hasChance(0.03)) {
      throw new Error('injected failure after the request was processed');
    }
    if (this.hasChance(0.005)) {
      await sleep(STALL_DURATION_MS);
    }
    return result;
  }
}
