import type { SmsMessage } from '../src/platform/providers/sms-sender.ts';
import { FakePaymentGateway } from '../test/support/fake-payment-gateway.ts';
import { AdjustableClock } from './adjustable-clock.ts';
import { FakeSmsSender } from './fake-sms-sender.ts';

export interface StandIns {
  clock: AdjustableClock;
  paymentGateway: FakePaymentGateway;
  smsSender: FakeSmsSender;
}

export function createStandIns(onSmsMessage?: (message: SmsMessage) => void): StandIns {
  return {
    clock: new AdjustableClock(),
    paymentGateway: new FakePaymentGateway(),
    smsSender: new FakeSmsSender(onSmsMessage),
  };
}
