import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateAddress } from '../../hooks/use-address-mutations';
import { useAddresses } from '../../hooks/use-addresses';
import { AddressEditor } from './address-editor';

export function NewAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateAddress();
  const { data: addresses = [] } = useAddresses();
  const label = addresses.length === 0 ? t('addresses.labels.home') : '';
  return (
    <AddressEditor
      title={t('addresses.add')}
      initialStep="search"
      initialValues={{ label, roadAddress: '', unitDetail: '', lat: 0, lng: 0 }}
      onSave={createMutation.mutateAsync}
    />
  );
}
