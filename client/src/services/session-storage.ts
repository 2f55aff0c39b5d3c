import type { Session } from '@holgabun/contracts/identity/auth';
import { type User, userSchema } from '@holgabun/contracts/identity/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SESSION_TOKEN_KEY, SESSION_USER_KEY } from '../config/storage-keys';
import type { SecureStore } from './device/secure-store';

/** Rejects when the stored data is unreadable. */
export async function readSession(secureStore: SecureStore): Promise<Session | null> {
  const [token, userJson] = await Promise.all([
    secureStore.getItem(SESSION_TOKEN_KEY),
    AsyncStorage.getItem(SESSION_USER_KEY),
  ]);
  if (token && userJson) {
    return { token, user: userSchema.parse(JSON.parse(userJson)) };
  }
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so a token without a user
  // belongs to an earlier install.
  await deleteSession(secureStore);
  return null;
}

export function writeSessionUser(user: User): Promise<void> {
  return AsyncStorage.setItem(SESSION_USER_KEY, JSON.stringify(user));
}

export async function writeSession(secureStore: SecureStore, session: Session): Promise<void> {
  await secureStore.setItem(SESSION_TOKEN_KEY, session.token);
  await writeSessionUser(session.user);
}

export async function deleteSession(secureStore: SecureStore): Promise<void> {
  await AsyncStorage.removeItem(SESSION_USER_KEY);
  await secureStore.deleteItem(SESSION_TOKEN_KEY);
}
