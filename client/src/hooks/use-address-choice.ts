import { idSchema } from '@holgabun/contracts/common/fields';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useAddresses } from './use-addresses';
import { useSelectedAddress } from './use-selected-address';

/** The `addressId` of a form whose address is not in the address book. It fails validation. */
export const MISSING_ADDRESS_ID = 'missing';
/** The `addressId` of an edit form that keeps the address which its record was saved with. */
export const RECORD_ADDRESS_ID = 'record';

/**
 * Sets an empty `addressId` to the selected address, and a deleted one to `MISSING_ADDRESS_ID`, so
 * that only the user replaces one address with another.
 * Returns a function that opens the new-address screen and chooses what the user adds there.
 */
export function useAddressChoice(
  addressId: string,
  onChange: (addressId: string) => void,
): () => void {
  const { isSuccess, isFetching } = useAddresses();
  const { address: selectedAddress, addresses } = useSelectedAddress();
  const idsBeforeAddingRef = useRef<string[]>(null);
  const selectedId = selectedAddress?.id ?? '';
  // A cached list may predate the address, so only a fresh list shows that it was deleted.
  const isDeleted =
    idSchema.safeParse(addressId).success &&
    isSuccess &&
    !isFetching &&
    !addresses.some(({ id }) => id === addressId);

  useEffect(() => {
    if (addressId === '' && selectedId !== '') {
      onChange(selectedId);
    } else if (isDeleted) {
      onChange(MISSING_ADDRESS_ID);
    }
  }, [addressId, isDeleted, onChange, selectedId]);

  useFocusEffect(
    useCallback(() => {
      if (selectedId !== '' && idsBeforeAddingRef.current?.includes(selectedId) === false) {
        idsBeforeAddingRef.current = null;
        onChange(selectedId);
      }
    }, [onChange, selectedId]),
  );

  return () => {
    idsBeforeAddingRef.current = addresses.map(({ id }) => id);
    router.push('/addresses/new');
  };
}
