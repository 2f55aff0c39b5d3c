import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../ui';

interface IncompleteAddressNoticeProps {
  addressId: string;
  /** Set it when the field's error already shows the message. */
  isActionOnly?: boolean;
}

export function IncompleteAddressNotice({
  addressId,
  isActionOnly,
}: IncompleteAddressNoticeProps): ReactNode {
  const { t } = useTranslation();
  const action = {
    label: t('addresses.complete'),
    onPress: () => router.push(`/addresses/${addressId}`),
  };
  if (isActionOnly) {
    return <Button {...action} variant="secondary" size="small" />;
  }
  return (
    <Notice tone="warning" message={t('addresses.errors.ADDRESS_INCOMPLETE')} action={action} />
  );
}
