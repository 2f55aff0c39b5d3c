export interface SmsMessage {
  /** The provider delivers one message for each key, however often it is sent. */
  idempotencyKey: string;
  phone: string;
  text: string;
}

export abstract class SmsSender {
  /** Resolves once the provider has accepted the message, and throws otherwise. */
  abstract sendMessage(message: SmsMessage): Promise<void>;
}
