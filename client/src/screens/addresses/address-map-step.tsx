import { parseRegion } from '@holgabun/contracts/addresses/address-text';
import type { GeoPoint } from '@holgabun/contracts/addresses/geo';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, Notice, Screen, Text } from '../../components/ui';
import type { AddressLocation } from './address-location';
import type { MapPin } from './map-messages';
import { PointPicker } from './point-picker';

interface AddressMapStepProps {
  target: AddressLocation;
  onConfirm: (point: GeoPoint) => void;
}

export function AddressMapStep({ target, onConfirm }: AddressMapStepProps): ReactNode {
  const { t } = useTranslation();
  const [pin, setPin] = useState<MapPin>({ lat: target.lat, lng: target.lng });
  const districtCodes = useMemo(
    () => parseRegion(target.roadAddress).districts.map((district) => district.code),
    [target.roadAddress],
  );
  // This only warns: the server accepts a point just across the simplified boundary.
  const isOutsideDistrict =
    pin.districtCode !== undefined && !districtCodes.includes(pin.districtCode);
  const instruction = target.isApproximate
    ? t('addresses.map.placePin')
    : t('addresses.map.checkPin');

  return (
    <Screen
      title={t('addresses.map.title')}
      isScrollable={false}
      footer={<Button label={t('addresses.map.confirm')} onPress={() => onConfirm(pin)} />}
    >
      <PointPicker point={pin} districtCodes={districtCodes} onChange={setPin} />
      <ScrollView
        alwaysBounceVertical={false}
        className="max-h-[45%] grow-0 border-t border-border bg-surface"
        contentContainerClassName="gap-3 px-gutter py-4"
      >
        <Text variant="heading">{target.roadAddress}</Text>
        {isOutsideDistrict ? (
          <Notice tone="warning" message={t('addresses.map.outsideDistrict')} />
        ) : (
          <Notice tone="primary" icon="gesture-swipe" message={instruction} />
        )}
      </ScrollView>
    </Screen>
  );
}
