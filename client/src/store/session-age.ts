import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { SESSION_LIFETIME_MS } from '@holgabun/contracts/identity/session-lifetime';
import { z } from 'zod';
import { type AccountStore, readStoredValue, writeStoredValue } from './account-store';
import { getServerNow } from './server-time';

const STORAGE_KEY = 'sign-in-time';
const CLOCK_TOLERANCE_MS = DAY_MS;

export function recordSignIn(store: AccountStore): void {
  writeStoredValue(store, STORAGE_KEY, getServerNow().getTime());
}

/** The API answers an expired and a revoked session alike, so the session's age tells them apart. */
export function hasReachedSessionLifetime(store: AccountStore, accountCreatedAt: string): boolean {
  const nowMs = getServerNow().getTime();
  // Without a stored sign-in time, the session can be as old as its account.
  const signInTimeMs =
    readStoredValue(store, STORAGE_KEY, z.number()) ?? Date.parse(accountCreatedAt);
  return nowMs - signInTimeMs > SESSION_LIFETIME_MS - CLOCK_TOLERANCE_MS;
}
