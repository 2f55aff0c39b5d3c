import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, QueryBoundary, Screen } from '../../components/ui';
import { useAddresses } from '../../hooks/use-addresses';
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

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { address } = useSelectedAddress();

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('share.title')}
      headerRight={
        <Button
          label={t('share.mine.title')}
          variant="ghost"
          size="small"
          onPress={() => router.push('/share-posts/mine')}
        />
      }
    >
      {address ? <FeedList address={address} /> : <MissingAddress />}
    </Screen>
  );
}
