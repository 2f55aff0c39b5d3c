import { SystemClock } from './platform/clock.ts';
import { type ServerEnvironment, toConfig } from './platform/config/environment.ts';
import type { ApplicationDependencies } from './core.module.ts';
import { ProviderClient } from './platform/providers/provider-client.ts';
import { HttpPaymentGateway } from './billing/payments/http-payment-gateway.ts';
import { HttpSmsSender } from './platform/providers/http-sms-sender.ts';

export function createProductionDependencies(
  environment: ServerEnvironment,
): ApplicationDependencies {
  const smsClient = new ProviderClient({
    baseUrl: environment.SMS_PROVIDER_URL,
    secret: environment.SMS_PROVIDER_SECRET,
  });
  const gatewayClient = new ProviderClient({
    baseUrl: environment.PAYMENT_GATEWAY_URL,
    secret: environment.PAYMENT_GATEWAY_SECRET,
  });
  return {
    config: toConfig(environment),
    smsSender: new HttpSmsSender(smsClient),
    paymentGateway: new HttpPaymentGateway(gatewayClient),
    clock: new SystemClock(),
  };
}
