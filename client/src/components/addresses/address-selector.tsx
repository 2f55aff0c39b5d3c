import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '../../hooks/use-addresses';
import { useSelectedAddress } from '../../hooks/use-selected-address';
import { formatAreaName } from '../../localization/area-names';
import { Icon, PressableArea, Text } from '../ui';
import { AddressSheet } from './address-sheet';

function openNewAddress(): void {
  router.push('/addresses/new');
}

/** Shows and changes the selected address. The `header` tone is for the green gradient. */
export function AddressSelector({ tone = 'surface' }: { tone?: 'header' | 'surface' }): ReactNode {
  const { t } = useTranslation();
  const { address, selectAddress } = useSelectedAddress();
  const isAddressBookEmpty = useAddresses().data?.length === 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const color = tone === 'header' ? 'on-gradient' : 'foreground';
  const prompt = isAddressBookEmpty ? t('addresses.addPrompt') : t('addresses.choose');
  const text = address ? `${address.label} · ${formatAreaName(address)}` : prompt;

  return (
    <>
      <PressableArea
        accessibilityLabel={isAddressBookEmpty ? t('addresses.add') : t('addresses.choose')}
        accessibilityValue={{ text }}
        onPress={isAddressBookEmpty ? openNewAddress : () => setIsSheetVisible(true)}
        className="min-h-touch max-w-full shrink flex-row items-center gap-1.5 self-start"
      >
        <Icon name="map-marker" size={20} color={tone === 'header' ? color : 'primary'} />
        <Text weight="bold" color={color} numberOfLines={2} className="shrink">
          {text}
        </Text>
        <Icon
          name={isAddressBookEmpty ? 'chevron-right' : 'chevron-down'}
          size={20}
          color={color}
        />
      </PressableArea>
      <AddressSheet
        isVisible={isSheetVisible}
        addressId={address?.id}
        onSelect={selectAddress}
        onAdd={openNewAddress}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
