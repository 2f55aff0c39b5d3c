import type { Session } from '@holgabun/contracts/identity/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { setApiSession } from '../api/client';
import { loadQueryClient } from '../api/query-cache';
import { getAccountValuesKey, getAddressBookKey, getQueryCacheKey } from '../config/storage-keys';
import type { DeviceServices } from '../services/device/device-services';
import { deleteSession } from '../services/session-storage';
import {
  type AccountStore,
  type ClosableStorage,
  createClosableStorage,
  loadAccountStore,
} from '../store/account-store';
import { useOpenedRow } from '../store/opened-row';

/** A session with its own cache and drafts. No object is shared between two sign-ins. */
export interface Account extends Session {
  queryClient: QueryClient;
  store: AccountStore;
  storage: ClosableStorage;
}

export async function openAccount(
  session: Session,
  onExpired: (account: Account) => void,
): Promise<Account> {
  const storage = createClosableStorage();
  const [queryClient, store] = await Promise.all([
    loadQueryClient(session.user.id, storage),
    loadAccountStore(session.user.id, storage),
  ]);
  const account = { ...session, queryClient, store, storage };
  setApiSession({ token: session.token, onExpired: () => onExpired(account) });
  return account;
}

/** Removes the session, the caches and the reminders from the phone. Drafts stay. */
export async function closeAccount(
  account: Account,
  deviceServices: DeviceServices,
): Promise<void> {
  setApiSession(null);
  account.storage.close();
  useOpenedRow.setState(null);
  await Promise.all([
    deleteSession(deviceServices.secureStore),
    AsyncStorage.removeItem(getAddressBookKey(account.user.id)),
    AsyncStorage.removeItem(getQueryCacheKey(account.user.id)),
    deviceServices.fileSharing.deleteSharedFiles(),
    deviceServices.reminders.cancelAllReminders(),
  ]);
}

export async function deleteDrafts(
  account: Account,
  deviceServices: DeviceServices,
): Promise<void> {
  await AsyncStorage.removeItem(getAccountValuesKey(account.user.id));
  await deviceServices.photoStorage.deleteAllPhotos();
}
