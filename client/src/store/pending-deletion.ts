import { MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { z } from 'zod';
import { type AccountStore, readStoredValue, writeStoredValue } from './account-store';

const STORAGE_KEY = 'pending-deletion';
// A request that timed out in the app may still be running on the server.
const MAX_DELETION_DURATION_MS = MINUTE_MS;

function readRequestTimeMs(store: AccountStore): number | undefined {
  return readStoredValue(store, STORAGE_KEY, z.number());
}

/** True from the request to delete the account until the app knows that the account remains. */
export function isDeletionPending(store: AccountStore): boolean {
  return readRequestTimeMs(store) !== undefined;
}

export function setDeletionPending(store: AccountStore, isPending: boolean): void {
  writeStoredValue(store, STORAGE_KEY, isPending ? Date.now() : undefined);
}

/** Ends the pending state if the session was still valid at `timeMs`, long after the request. */
export function recordValidSession(store: AccountStore, timeMs: number): void {
  const requestTimeMs = readRequestTimeMs(store);
  if (requestTimeMs !== undefined && timeMs - requestTimeMs > MAX_DELETION_DURATION_MS) {
    setDeletionPending(store, false);
  }
}
