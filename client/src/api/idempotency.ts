import { IDEMPOTENCY_KEY_LIFETIME_MS } from '@holgabun/contracts/common/idempotency';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';
import { type AccountStore, readStoredValue, writeStoredValue } from '../store/account-store';
import { hasErrorCode } from './api-error';

const submissionSchema = z.object({
  idempotencyKey: z.string(),
  sentAtMs: z.number().default(() => Date.now()),
});

/**
 * Calls `sendRequest` with the key of the last unsuccessful request to `path` in `store`, whatever
 * its body was. The server then applies one of the two requests, and never both.
 */
export async function sendWithIdempotencyKey<Result>(
  store: AccountStore,
  path: string,
  sendRequest: (idempotencyKey: string) => Promise<Result>,
): Promise<Result> {
  const storageKey = `submission${path}`;
  const previous = readStoredValue(store, storageKey, submissionSchema);
  const submission =
    previous && Date.now() - previous.sentAtMs < IDEMPOTENCY_KEY_LIFETIME_MS
      ? previous
      : { idempotencyKey: randomUUID(), sentAtMs: Date.now() };

  writeStoredValue(store, storageKey, submission);
  try {
    const result = await sendRequest(submission.idempotencyKey);
    writeStoredValue(store, storageKey, undefined);
    return result;
  } catch (error) {
    // The error reports the earlier request to the user, so the next request needs a new key.
    if (hasErrorCode(error, 'IDEMPOTENCY_KEY_REUSED')) {
      writeStoredValue(store, storageKey, undefined);
    }
    throw error;
  }
}

// A key lasts as long as the input that it was sent with. A draft outlives its screen and the app's
// process, so its key is in the account's store. Any other key is in memory.
const memoryStore: AccountStore = createStore(() => ({}));
let draftStore: AccountStore | null = null;

export function getKeyStore(): AccountStore {
  return draftStore ?? memoryStore;
}

/** `store` is null while no form with a draft is focused. */
export function setDraftKeyStore(store: AccountStore | null): void {
  draftStore = store;
}

/** Makes the next request of each form without a draft a new one. */
export function clearMemoryKeys(): void {
  memoryStore.setState({}, true);
}
