import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { CustomerContact } from '@holgabun/contracts/partners/partners';
import { formatPhone } from '@holgabun/contracts/common/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { formatUserName } from '../../localization/messages';
import { copyText } from '../../services/clipboard';
import { openMapApp } from '../../services/map-app';
import { ChatButton } from '../chat/chat-button';
import { Button, Card, Icon, IconButton, RowIcon, Text } from '../ui';
import { CallButton } from './call-button';

interface CustomerProps {
  customer: CustomerContact;
  threadId?: string | null;
}

export function CustomerDetails({ customer, threadId }: CustomerProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { displayName, phone, address } = customer;

  /** A navigation app finds the road address only without the unit. */
  async function copyRoadAddress(): Promise<void> {
    await copyText(address.roadAddress);
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <RowIcon icon="account-outline" />
        <View className="flex-1">
          <Text weight="bold">{formatUserName(displayName)}</Text>
          {phone ? (
            <Text variant="label" weight="regular" color="muted">
              {formatPhone(phone)}
            </Text>
          ) : null}
        </View>
        <CallButton phone={phone} />
      </View>
      {Boolean(address.roadAddress) && (
        <View className="flex-row items-center gap-2 rounded-xl bg-background py-1.5 pl-3">
          {!isLargeText && <Icon name="map-marker-outline" size={20} color="primary" />}
          <Text variant="label" className="flex-1">
            {formatFullAddress(address)}
          </Text>
          <IconButton
            icon="content-copy"
            color="muted"
            accessibilityLabel={t('partners.contact.copyAddress')}
            onPress={copyRoadAddress}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {threadId ? (
          <View className="grow">
            <ChatButton threadId={threadId} size="small" />
          </View>
        ) : null}
        {Boolean(address.roadAddress) && (
          <View className="grow">
            <Button
              label={t('partners.contact.openMap')}
              icon="map-outline"
              variant="secondary"
              size="small"
              onPress={() => openMapApp(address)}
            />
          </View>
        )}
      </View>
    </>
  );
}

export function CustomerCard(props: CustomerProps): ReactNode {
  return (
    <Card>
      <CustomerDetails {...props} />
    </Card>
  );
}
