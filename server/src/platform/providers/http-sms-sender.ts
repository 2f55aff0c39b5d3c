import type { ProviderClient } from './provider-client.ts';
import type { SmsMessage, SmsSender } from './sms-sender.ts';

/** Implements the SMS contract in docs/operations.md. */
export class HttpSmsSender implements SmsSender {
  constructor(private readonly client: ProviderClient) {}

  async sendMessage({ idempotencyKey, phone, text }: SmsMessage): Promise<void> {
    await this.client.post('/messages', idempotencyKey, { phone, text });
  }
}
