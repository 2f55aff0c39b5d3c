import type { Address } from '@holgabun/contracts/addresses/addresses';
import { idSchema } from '@holgabun/contracts/common/fields';
import { useAddresses } from './use-addresses';
import { useStoredValue } from './use-stored-value';

interface SelectedAddress {
  /** Undefined while the address book loads, and when it is empty. */
  address: Address | undefined;
  addresses: Address[];
  selectAddress: (addressId: string) => void;
  isPending: boolean;
}

/** The address that Home, the feed and new forms use: the user's choice, or else the newest. */
export function useSelectedAddress(): SelectedAddress {
  const { data: addresses = [], isPending } = useAddresses();
  const [selectedId, selectAddress] = useStoredValue('selected-address', idSchema);
  const address = addresses.find(({ id }) => id === selectedId) ?? addresses[0];
  return { address, addresses, selectAddress, isPending };
}
