import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DistrictContact } from '../../../components/districts/district-contact';
import { EmptyState, ListGroup, ListRow } from '../../../components/ui';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import { formatDistrict } from '../../../localization/area-names';

const OTHER_SERVICES = [
  { formName: 'share_post', icon: 'gift-outline' },
  { formName: 'sale_listing', icon: 'tag-outline' },
  { formName: 'carry_out', icon: 'truck-outline' },
] as const;

interface MissingFeeTableProps {
  address: Address;
  isSaleClosed: boolean;
}

export function MissingFeeTable({ address, isSaleClosed }: MissingFeeTableProps): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const district = formatDistrict(address.districtCode);
  return (
    <View className="gap-3">
      <EmptyState
        illustration="location"
        title={t(isSaleClosed ? 'fees.closedSale.title' : 'orders.noTable.title')}
        message={t(isSaleClosed ? 'fees.closedSale.message' : 'orders.noTable.message', {
          district,
        })}
      />
      <DistrictContact address={address} />
      <ListGroup>
        {OTHER_SERVICES.map(({ formName, icon }) => (
          <ListRow
            key={formName}
            icon={icon}
            title={t(`orders.noTable.services.${formName}`)}
            onPress={() => openForm(formName, { addressId: address.id })}
          />
        ))}
      </ListGroup>
    </View>
  );
}
