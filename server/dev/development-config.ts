import type { Config } from '../src/platform/config/config.ts';

// High enough for a local load test. The SMS limits for a phone number are not configurable.
const RAISED_REQUEST_LIMIT = 100_000_000;

type RequiredSettings = Pick<Config, 'databaseUrl' | 'mediaDirectory'>;

export function createDevelopmentConfig(settings: RequiredSettings & Partial<Config>): Config {
  return {
    databasePoolSize: 10,
    publicUrl: 'http://localhost:3000',
    trustedProxies: [],
    encryptionKeys: [Buffer.from('development-only-encryption-key!')],
    signingSecret: 'development-only-signing-secret',
    paymentWebhookSecret: 'development-only-webhook-secret',
    requestLimits: {
      requestsPerMinutePerIp: RAISED_REQUEST_LIMIT,
      requestsPerMinutePerAccount: RAISED_REQUEST_LIMIT,
      codesPerHourPerIp: RAISED_REQUEST_LIMIT,
    },
    logLevel: 'warn',
    company: {
      name: '홀가분 주식회사 (예시)',
      representative: '김가분',
      businessNo: '123-45-67891',
      mailOrderNo: '2027-서울강남-0000',
      address: '서울특별시 강남구 테헤란로 1',
      phone: '02-000-0000',
      email: 'help@holgabun.example',
      hostingProvider: '구름호스팅 (예시)',
      smsProvider: '바른문자 (예시)',
      paymentProvider: '든든페이 (예시)',
    },
    ...settings,
  };
}
