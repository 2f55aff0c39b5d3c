import { type Address, addressSchema } from '@holgabun/contracts/addresses/addresses';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import { getAddressBookKey } from '../../config/storage-keys';
import type { ClosableStorage } from '../../store/account-store';
import { addressKeys } from '../addresses';

/** Rejects when the stored value is missing or has another shape. */
async function readAddressBook(storage: ClosableStorage, key: string): Promise<Address[]> {
  const json = await storage.getItem(key);
  return addressSchema.array().parse(json && JSON.parse(json));
}

/**
 * Stores the address book apart from the query cache, which an app update discards. The feed, the
 * fees and the disposal options would otherwise wait a round trip for their address.
 */
export async function persistAddressBook(
  queryClient: QueryClient,
  userId: string,
  storage: ClosableStorage,
): Promise<void> {
  const key = getAddressBookKey(userId);
  const addresses = await readAddressBook(storage, key).catch(() => undefined);
  queryClient.setQueryData(addressKeys.list, addresses);

  const queryHash = hashKey(addressKeys.list);
  queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && event.query.queryHash === queryHash) {
      void storage.setItem(key, JSON.stringify(event.query.state.data));
    }
  });
}
