import type { Company } from '@holgabun/contracts/common/company';
import type { LevelWithSilent } from 'pino';

export interface RequestLimits {
  requestsPerMinutePerIp: number;
  requestsPerMinutePerAccount: number;
  codesPerHourPerIp: number;
}

/** A class, so that it is also the injection token. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  abstract readonly mediaDirectory: string;
  /** The origin at which phones and browsers reach the API. */
  abstract readonly publicUrl: string;
  /** The proxies whose `X-Forwarded-For` header is trusted. */
  abstract readonly trustedProxies: string[];
  /** AES-256 keys. The first encrypts, and all of them decrypt. */
  abstract readonly encryptionKeys: [Buffer, ...Buffer[]];
  abstract readonly signingSecret: string;
  abstract readonly paymentWebhookSecret: string;
  abstract readonly requestLimits: RequestLimits;
  abstract readonly logLevel: LevelWithSilent;
  abstract readonly company: Company;
}
