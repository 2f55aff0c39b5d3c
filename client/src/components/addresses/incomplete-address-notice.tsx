import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

export function IncompleteAddressNotice({ addressId }: { addressId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={t('addresses.errors.ADDRESS_INCOMPLETE')}
      action={{
        label: t('addresses.complete'),
        onPress: () => router.push(`/addresses/${addressId}`),
      }}
    />
  );
}
