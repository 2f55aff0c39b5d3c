import { MAX_ADDRESS_COUNT } from '@holgabun/contracts/addresses/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '../../hooks/use-addresses';
import { getErrorCodeText } from '../../localization/messages';
import { Button, type ButtonProps } from '../ui/button';

export function AddAddressButton(props: Pick<ButtonProps, 'variant' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { data: addresses = [] } = useAddresses();
  const limitText = getErrorCodeText('ADDRESS_LIMIT_REACHED', { limit: MAX_ADDRESS_COUNT });
  return (
    <Button
      {...props}
      label={t('addresses.add')}
      icon="plus"
      disabledReason={addresses.length >= MAX_ADDRESS_COUNT ? limitText : undefined}
    />
  );
}
