import path from 'node:path';
import { z } from 'zod';
import type { Config } from './config.ts';

const ENCRYPTION_KEY_BYTES = 32;

const textSchema = z.string().trim().min(1);
const secretSchema = z.string().min(32);
const portSchema = z.coerce.number().int().min(0).max(65535);
const countSchema = z.coerce.number().int().positive();
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL' });
const listSchema = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);
const encryptionKeySchema = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === ENCRYPTION_KEY_BYTES, 'must be 32 bytes in base64');

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: countSchema.default(10),
  HOST: textSchema.default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: textSchema.default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_URL: httpsUrlSchema,
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  MEDIA_DIRECTORY: textSchema,
  ENCRYPTION_KEYS: z.preprocess(
    (text) => listSchema.safeParse(text).data,
    z.tuple([encryptionKeySchema], encryptionKeySchema),
  ),
  SIGNING_SECRET: secretSchema,
  HOSTING_PROVIDER_NAME: textSchema.optional(),
  SMS_PROVIDER_NAME: textSchema.optional(),
  SMS_PROVIDER_URL: httpsUrlSchema,
  SMS_PROVIDER_SECRET: textSchema,
  PAYMENT_GATEWAY_NAME: textSchema.optional(),
  PAYMENT_GATEWAY_URL: httpsUrlSchema,
  PAYMENT_GATEWAY_SECRET: textSchema,
  PAYMENT_WEBHOOK_SECRET: secretSchema,
  REQUESTS_PER_MINUTE_PER_IP: countSchema.default(3000),
  REQUESTS_PER_MINUTE_PER_ACCOUNT: countSchema.default(600),
  CODES_PER_HOUR_PER_IP: countSchema.default(30),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  COMPANY_NAME: textSchema,
  COMPANY_REPRESENTATIVE: textSchema,
  COMPANY_BUSINESS_NO: textSchema,
  COMPANY_MAIL_ORDER_NO: textSchema,
  COMPANY_ADDRESS: textSchema,
  COMPANY_PHONE: textSchema,
  COMPANY_EMAIL: z.email(),
});
export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

/** Throws one error that names every invalid variable and none of their values. */
export function parseEnvironment<Environment>(
  schema: z.ZodType<Environment>,
  variables: NodeJS.ProcessEnv,
): Environment {
  const result = schema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function toConfig(environment: ServerEnvironment): Config {
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    mediaDirectory: path.resolve(environment.MEDIA_DIRECTORY),
    publicUrl: environment.PUBLIC_URL,
    trustedProxies: environment.TRUSTED_PROXIES,
    encryptionKeys: environment.ENCRYPTION_KEYS,
    signingSecret: environment.SIGNING_SECRET,
    paymentWebhookSecret: environment.PAYMENT_WEBHOOK_SECRET,
    requestLimits: {
      requestsPerMinutePerIp: environment.REQUESTS_PER_MINUTE_PER_IP,
      requestsPerMinutePerAccount: environment.REQUESTS_PER_MINUTE_PER_ACCOUNT,
      codesPerHourPerIp: environment.CODES_PER_HOUR_PER_IP,
    },
    logLevel: environment.LOG_LEVEL,
    company: {
      name: environment.COMPANY_NAME,
      representative: environment.COMPANY_REPRESENTATIVE,
      businessNo: environment.COMPANY_BUSINESS_NO,
      mailOrderNo: environment.COMPANY_MAIL_ORDER_NO,
      address: environment.COMPANY_ADDRESS,
      phone: environment.COMPANY_PHONE,
      email: environment.COMPANY_EMAIL,
      hostingProvider: environment.HOSTING_PROVIDER_NAME ?? environment.COMPANY_NAME,
      smsProvider: environment.SMS_PROVIDER_NAME ?? new URL(environment.SMS_PROVIDER_URL).hostname,
      paymentProvider:
        environment.PAYMENT_GATEWAY_NAME ?? new URL(environment.PAYMENT_GATEWAY_URL).hostname,
    },
  };
}
