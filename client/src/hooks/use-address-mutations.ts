import type {
  Address,
  CreateAddressRequest,
  UpdateAddressRequest,
} from '@holgabun/contracts/addresses/addresses';
import { useTranslation } from 'react-i18next';
import { addressKeys, createAddress, deleteAddress, updateAddress } from '../api/addresses';
import { districtKeys } from '../api/districts';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { useSelectedAddress } from './use-selected-address';

/** The new address becomes the selected one. */
export function useCreateAddress(): ApiMutation<Address, CreateAddressRequest> {
  const { t } = useTranslation();
  const { selectAddress } = useSelectedAddress();
  return useApiMutation({
    mutationFn: createAddress,
    invalidates: [addressKeys.root],
    successMessage: t('addresses.added'),
    hasInlineError: true,
    onSuccess: (address) => selectAddress(address.id),
  });
}

export function useUpdateAddress(addressId: string): ApiMutation<Address, UpdateAddressRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => updateAddress(addressId, request),
    invalidates: [addressKeys.root, districtKeys.root],
    successMessage: t('common.saved'),
    hasInlineError: true,
  });
}

export function useDeleteAddress(id: string): ApiMutation<Address> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteAddress(id),
    invalidates: [addressKeys.root],
    successMessage: t('addresses.deleted'),
  });
}
