import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, IconButton, QueryBoundary, Screen } from '../../components/ui';
import { useAddresses } from '../../hooks/use-addresses';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useSelectedAddress } from '../../hooks/use-selected-address';
import { FeedList } from './feed-list';

function MissingAddress(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow px-gutter">
      <QueryBoundary query={useAddresses()}>
        {() => (
          <EmptyState
            illustration="location"
            title={t('share.feed.noAddressTitle')}
            message={t('share.feed.noAddressMessage')}
            action={{
              label: t('share.feed.addAddress'),
              onPress: () => router.push('/addresses/new'),
            }}
          />
        )}
      </QueryBoundary>
    </View>
  );
}

function OwnSharesButton(): ReactNode {
  const { t } = useTranslation();
  const label = t('share.mine.title');
  const openOwnShares = (): void => router.push('/share-posts/mine');
  return useIsLargeText() ? (
    <IconButton
      icon="format-list-bulleted"
      color="primary"
      accessibilityLabel={label}
      onPress={openOwnShares}
    />
  ) : (
    <Button label={label} variant="ghost" size="small" onPress={openOwnShares} />
  );
}

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { address } = useSelectedAddress();

  return (
    <Screen isTab isScrollable={false} title={t('share.title')} headerRight={<OwnSharesButton />}>
      {address ? <FeedList address={address} /> : <MissingAddress />}
    </Screen>
  );
}
