import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useAddresses } from './use-addresses';
import { useSelectedAddress } from './use-selected-address';

/**
 * Keeps a form's `addressId` usable: an empty or deleted one becomes the selected address.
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
  const isDeleted = isSuccess && !isFetching && !addresses.some(({ id }) => id === addressId);

  useEffect(() => {
    if ((addressId === '' || isDeleted) && addressId !== selectedId) {
      onChange(selectedId);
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
