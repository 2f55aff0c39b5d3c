import { randomBytes } from 'node:crypto';
import { PROVIDER_SECRET } from './provider-server.ts';

/** Every variable that the production server requires, with new secrets. */
export function createProductionVariables({ databaseUrl, mediaDirectory, providerUrl }) {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'https://api.holgabun.example',
    ENCRYPTION_KEYS: randomBytes(32).toString('base64'),
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    SMS_PROVIDER_URL: providerUrl,
    SMS_PROVIDER_SECRET: PROVIDER_SECRET,
    PAYMENT_GATEWAY_URL: providerUrl,
    PAYMENT_GATEWAY_SECRET: PROVIDER_SECRET,
    PAYMENT_WEBHOOK_SECRET: randomBytes(32).toString('hex'),
    COMPANY_NAME: '테스트 주식회사',
    COMPANY_REPRESENTATIVE: '김대표',
    COMPANY_BUSINESS_NO: '123-45-67891',
    COMPANY_MAIL_ORDER_NO: '2027-서울강남-0001',
    COMPANY_ADDRESS: '서울특별시 강남구 테헤란로 1',
    COMPANY_PHONE: '02-000-0000',
    COMPANY_EMAIL: 'help@holgabun.example',
  };
}
