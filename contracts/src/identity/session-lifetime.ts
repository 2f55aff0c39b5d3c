import { DAY_MS } from '../common/seoul-time.ts';

export const SESSION_LIFETIME_MS = 365 * DAY_MS;
