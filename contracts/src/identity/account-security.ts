import { z } from 'zod';
import { createTextSchema } from '../common/fields.ts';
import { DAY_MS, MINUTE_MS } from '../common/seoul-time.ts';
import { oneTimeCodeSchema } from './auth.ts';
import { bankAccountSchema } from './bank-account.ts';

/** After this long without a request, an account's number may have a new holder. */
export const ACCOUNT_IDLE_DURATION_MS = 30 * DAY_MS;
/** The Korean carriers reassign a cancelled number no sooner than this. */
export const PHONE_REASSIGNMENT_DELAY_MS = 90 * DAY_MS;
export const CONFIRMATION_LIFETIME_MS = 30 * MINUTE_MS;
export const CONFIRMATION_MAX_FAILED_ATTEMPTS = 5;
/** Without this delay, a session could change the number and receive the payout code there. */
export const PAYOUT_ACCOUNT_CHANGE_DELAY_MS = DAY_MS;

/** `confirmationToken` is in the `params` of `ACCOUNT_CONFIRMATION_REQUIRED`. */
export const newAccountRequestSchema = z.object({ confirmationToken: z.string().min(1).max(100) });
export type NewAccountRequest = z.infer<typeof newAccountRequestSchema>;

export const confirmAccountRequestSchema = newAccountRequestSchema.extend({
  /** The account's display name, or the road of one of its saved addresses. */
  answer: createTextSchema({ min: 1, max: 100 }),
});
export type ConfirmAccountRequest = z.infer<typeof confirmAccountRequestSchema>;

export const saveBankAccountRequestSchema = bankAccountSchema.extend({
  /** Required for every bank account after the user's first. */
  code: oneTimeCodeSchema.optional(),
});
export type SaveBankAccountRequest = z.infer<typeof saveBankAccountRequestSchema>;
