import type { Address } from '@holgabun/contracts/addresses/addresses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddAddressButton } from '../../components/addresses/add-address-button';
import { AddressSummary } from '../../components/addresses/address-summary';
import { ConfirmButton } from '../../components/confirm-button';
import {
  Badge,
  Button,
  Card,
  Divider,
  EmptyState,
  PressableArea,
  QueryBoundary,
  Screen,
  Text,
} from '../../components/ui';
import { useDeleteAddress } from '../../hooks/use-address-mutations';
import { useAddresses } from '../../hooks/use-addresses';
import { useSelectedAddress } from '../../hooks/use-selected-address';

function AddressCard({ address }: { address: Address }): ReactNode {
  const { t } = useTranslation();
  const deleteMutation = useDeleteAddress(address.id);
  const { address: selectedAddress, selectAddress } = useSelectedAddress();
  const { id, label } = address;
  const isSelected = id === selectedAddress?.id;

  return (
    <Card isPadded={false}>
      <PressableArea
        accessibilityRole="radio"
        accessibilityLabel={label}
        accessibilityHint={address.roadAddress}
        aria-checked={isSelected}
        onPress={() => selectAddress(id)}
        className="flex-row p-4"
      >
        <AddressSummary
          address={address}
          badge={
            isSelected && <Badge label={t('addresses.selected')} tone="primary" icon="check" />
          }
        />
      </PressableArea>
      <Divider />
      <View className="flex-row">
        <Button
          label={t('common.edit')}
          accessibilityLabel={t('addresses.editNamed', { label })}
          icon="pencil-outline"
          variant="ghost"
          size="small"
          className="flex-1"
          onPress={() => router.push(`/addresses/${id}`)}
        />
        <View className="w-px bg-border" />
        <ConfirmButton
          label={t('common.delete')}
          accessibilityLabel={t('addresses.deleteNamed', { label })}
          icon="trash-can-outline"
          variant="ghost"
          size="small"
          className="flex-1"
          question={t('addresses.deleteTitle', { label })}
          message={t('addresses.deleteMessage')}
          isDestructive
          mutation={deleteMutation}
        />
      </View>
    </Card>
  );
}

function AddressList({ addresses }: { addresses: Address[] }): ReactNode {
  const { t } = useTranslation();
  if (addresses.length === 0) {
    return (
      <EmptyState
        illustration="location"
        title={t('addresses.emptyTitle')}
        message={t('addresses.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Text variant="label" weight="regular" color="muted">
        {t('addresses.description')}
      </Text>
      {addresses.map((address) => (
        <AddressCard key={address.id} address={address} />
      ))}
    </>
  );
}

export function AddressBookScreen(): ReactNode {
  const { t } = useTranslation();
  const addressesQuery = useAddresses();
  return (
    <Screen
      title={t('addresses.title')}
      onRefresh={addressesQuery.refetch}
      footer={<AddAddressButton onPress={() => router.push('/addresses/new')} />}
    >
      <QueryBoundary query={addressesQuery}>
        {(addresses) => <AddressList addresses={addresses} />}
      </QueryBoundary>
    </Screen>
  );
}
