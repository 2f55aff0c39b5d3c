import { z } from 'zod';
import { addressSchema } from '../addresses/addresses.ts';
import { phoneSchema } from '../common/phone.ts';
import { MINUTE_MS, SECOND_MS } from '../common/seoul-time.ts';
import { userSchema } from './users.ts';

export const OTP_LENGTH = 6;
export const OTP_LIFETIME_MS = 5 * MINUTE_MS;
export const OTP_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const OTP_DAILY_LIMIT = 10;
export const OTP_MAX_FAILED_ATTEMPTS = 5;
export const OTP_LOCKOUT_DURATION_MS = 15 * MINUTE_MS;

export const oneTimeCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d{6}$/);

export const codeRequestSchema = z.object({ phone: phoneSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeDeliverySchema = z.object({ expiresInSeconds: z.int(), resendInSeconds: z.int() });
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

export const verifyRequestSchema = z.object({ phone: phoneSchema, code: oneTimeCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** The app's requests for the feed and the fees need an address, so a sign-in returns them all. */
export const signInResultSchema = sessionSchema.extend({ addresses: z.array(addressSchema) });
export type SignInResult = z.infer<typeof signInResultSchema>;
