import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryBoundary, Screen } from '../../components/ui';
import { useUpdateAddress } from '../../hooks/use-address-mutations';
import { useAddress, useAddresses } from '../../hooks/use-addresses';
import { useRouteId } from '../../hooks/use-route-id';
import { getErrorCodeText } from '../../localization/messages';
import { goBack } from '../../utils/navigation';
import { AddressEditor } from './address-editor';

function SavedAddressEditor({ address }: { address: Address }): ReactNode {
  const { t } = useTranslation();
  const { id, label, roadAddress, unitDetail, lat, lng } = address;
  const updateMutation = useUpdateAddress(id);
  return (
    <AddressEditor
      title={t('addresses.edit')}
      initialStep="details"
      initialValues={{ label, roadAddress, unitDetail, lat, lng }}
      onSave={updateMutation.mutateAsync}
    />
  );
}

export function EditAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const addressesQuery = useAddresses();
  const address = useAddress(useRouteId());
  if (address) {
    return <SavedAddressEditor address={address} />;
  }
  return (
    <Screen title={t('addresses.edit')}>
      <QueryBoundary query={addressesQuery}>
        {() => (
          <EmptyState
            illustration="location"
            title={t('common.notFound.title')}
            message={getErrorCodeText('NOT_FOUND')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
