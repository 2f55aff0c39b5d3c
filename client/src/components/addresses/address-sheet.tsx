import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '../../hooks/use-addresses';
import { Button, ChoiceCards, QueryBoundary, Sheet } from '../ui';
import { AddAddressButton } from './add-address-button';

interface AddressSheetProps {
  isVisible: boolean;
  addressId: string | undefined;
  onSelect: (addressId: string) => void;
  onAdd: () => void;
  onClose: () => void;
}

export function AddressSheet({
  isVisible,
  addressId,
  onSelect,
  onAdd,
  onClose,
}: AddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const addressesQuery = useAddresses();

  const footer = (
    <>
      <AddAddressButton
        variant="secondary"
        onPress={() => {
          onClose();
          onAdd();
        }}
      />
      <Button
        label={t('addresses.title')}
        variant="ghost"
        size="small"
        onPress={() => {
          onClose();
          router.push('/addresses');
        }}
      />
    </>
  );

  return (
    <Sheet isVisible={isVisible} title={t('addresses.choose')} onClose={onClose} footer={footer}>
      <QueryBoundary query={addressesQuery}>
        {(addresses) => (
          <ChoiceCards
            label={t('addresses.savedAddresses')}
            options={addresses.map((address) => ({
              value: address.id,
              label: address.label,
              description: formatFullAddress(address),
              icon: 'map-marker-outline',
            }))}
            value={addressId}
            onChange={(chosenId) => {
              onSelect(chosenId);
              onClose();
            }}
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
