import type { SmsMessage, SmsSender } from '../src/platform/providers/sms-sender.ts';

const MAX_MESSAGES_PER_PHONE = 50;

/** Keeps messages in memory in place of sending them. */
export class FakeSmsSender implements SmsSender {
  private readonly messagesByPhone = new Map<string, SmsMessage[]>();

  constructor(private readonly onMessage?: (message: SmsMessage) => void) {}

  async sendMessage(message: SmsMessage): Promise<void> {
    const messages = this.listMessages(message.phone);
    if (messages.some(({ idempotencyKey }) => idempotencyKey === message.idempotencyKey)) {
      return;
    }
    this.messagesByPhone.set(
      message.phone,
      [message, ...messages].slice(0, MAX_MESSAGES_PER_PHONE),
    );
    this.onMessage?.(message);
  }

  clearMessages(): void {
    this.messagesByPhone.clear();
  }

  /** Newest first. */
  listMessages(phone: string): SmsMessage[] {
    return this.messagesByPhone.get(phone) ?? [];
  }
}
