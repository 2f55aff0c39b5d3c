import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getAccountValuesKey } from '../config/storage-keys';

/** One account's drafts, idempotency keys and other small values. Each is validated when read. */
export type AccountStore = StoreApi<Record<string, unknown>>;

export interface ClosableStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  close(): void;
}

/** AsyncStorage that ignores writes after `close`, so that a late response cannot undo a sign-out. */
export function createClosableStorage(): ClosableStorage {
  let isClosed = false;
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      if (!isClosed) {
        await AsyncStorage.setItem(key, value);
      }
    },
    close() {
      isClosed = true;
    },
  };
}

export async function loadAccountStore(
  userId: string,
  storage: ClosableStorage,
): Promise<AccountStore> {
  const store = createStore<Record<string, unknown>>()(
    persist(() => ({}), {
      name: getAccountValuesKey(userId),
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export function readStoredValue<Value>(
  store: AccountStore,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  return schema.safeParse(store.getState()[key]).data;
}

/** An undefined `value` deletes the key. */
export function writeStoredValue(store: AccountStore, key: string, value: unknown): void {
  store.setState({ [key]: value });
}
