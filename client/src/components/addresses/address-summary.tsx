import { type Address, formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowIcon, Text } from '../ui';

export function AddressSummary({
  address,
  badge,
}: {
  address: Address;
  badge?: ReactNode;
}): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <RowIcon icon="map-marker-outline" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold">{address.label}</Text>
          {badge}
        </View>
        <Text variant="caption" color="muted">
          {formatFullAddress(address)}
        </Text>
      </View>
    </View>
  );
}
