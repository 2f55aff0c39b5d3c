import { DAY_MS } from './seoul-time.ts';

export const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

/** For this long, the server refuses a create request's key with another body. */
export const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * DAY_MS;
