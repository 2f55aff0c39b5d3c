import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { type AccountStore, readStoredValue, writeStoredValue } from '../store/account-store';

// The body can hold a tax ID or an account number, so only its digest is stored.
const submissionSchema = z.object({ bodyDigest: z.string(), idempotencyKey: z.string() });

/**
 * Calls `sendRequest` with the key of the last unsuccessful request to `path` if that had the same
 * body, and with a new key otherwise. A retry after a lost response then creates no second record.
 */
export async function sendWithIdempotencyKey<Result>(
  store: AccountStore,
  { path, body }: { path: string; body: unknown },
  sendRequest: (idempotencyKey: string) => Promise<Result>,
): Promise<Result> {
  const storageKey = `submission${path}`;
  const bodyDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(body));
  const previous = readStoredValue(store, storageKey, submissionSchema);
  const idempotencyKey =
    previous?.bodyDigest === bodyDigest ? previous.idempotencyKey : randomUUID();

  writeStoredValue(store, storageKey, { bodyDigest, idempotencyKey });
  const result = await sendRequest(idempotencyKey);
  writeStoredValue(store, storageKey, undefined);
  return result;
}
