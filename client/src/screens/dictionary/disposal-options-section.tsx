import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { DisposalOption, DisposalOptions } from '@holgabun/contracts/catalog/disposal-options';
import { findDistrict } from '@holgabun/contracts/addresses/districts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressSelector } from '../../components/addresses/address-selector';
import { DistrictContact } from '../../components/districts/district-contact';
import { ListGroup, Text } from '../../components/ui';
import { getLanguage } from '../../localization/i18n';
import { DisposalOptionRow } from './disposal-option-row';

const OPTION_GROUPS = ['earning', 'free', 'charged'] as const;

const GROUPS_BY_OPTION_TYPE: Record<DisposalOption['type'], (typeof OPTION_GROUPS)[number]> = {
  sale: 'earning',
  clothes_sale: 'earning',
  e_waste: 'free',
  share: 'free',
  donation: 'free',
  sticker: 'charged',
  carry_out: 'charged',
  construction_report: 'charged',
};

function getDistrictName(districtCode: string | null): string {
  const district = districtCode ? findDistrict(districtCode) : undefined;
  return (getLanguage() === 'ko' ? district?.name : district?.englishName) ?? '';
}

/** Only the district can say which fee applies. */
function isFeeUnclear(option: DisposalOption): boolean {
  return option.type === 'sticker' && (option.hasSeveralFees || option.feeStatus !== 'listed');
}

interface DisposalOptionsSectionProps extends DisposalOptions {
  address: Address | undefined;
  itemName: string;
}

export function DisposalOptionsSection({
  districtCode,
  options,
  address,
  itemName,
}: DisposalOptionsSectionProps): ReactNode {
  const { t } = useTranslation();
  const groups = OPTION_GROUPS.map((name) => ({
    name,
    options: options.filter((option) => GROUPS_BY_OPTION_TYPE[option.type] === name),
  })).filter((group) => group.options.length > 0);

  if (groups.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" accessibilityRole="header">
          {t('dictionary.options.title')}
        </Text>
        <AddressSelector tone="surface" />
      </View>
      {groups.map((group) => (
        <View key={group.name} className="gap-2">
          <Text variant="label" color="muted" accessibilityRole="header">
            {t(`dictionary.options.groups.${group.name}`)}
          </Text>
          <ListGroup>
            {group.options.map((option, index) => (
              <DisposalOptionRow
                key={index}
                option={option}
                prefill={{ itemName, addressId: address?.id }}
                districtName={getDistrictName(districtCode)}
              />
            ))}
          </ListGroup>
        </View>
      ))}
      {address && options.some(isFeeUnclear) && <DistrictContact address={address} />}
    </View>
  );
}
