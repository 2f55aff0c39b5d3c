import type { Address } from '@holgabun/contracts/addresses/addresses';
import { FEED_RADII_KM } from '@holgabun/contracts/share/share-rules';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressSelector } from '../../components/addresses/address-selector';
import { Button, EmptyState, IconButton, PagedList, SearchField } from '../../components/ui';
import { useSearchQuery } from '../../hooks/use-search-query';
import { useFeed } from '../../hooks/use-share';
import { NewPostButton } from './new-post-button';
import { PostCard } from './post-card';
import { RadiusChips, useFeedRadius } from './radius-chips';

export function FeedList({ address: { lat, lng } }: { address: Address }): ReactNode {
  const { t } = useTranslation();
  const [radius, setRadius] = useFeedRadius();
  const [searchText, setSearchText] = useState('');
  const keyword = useSearchQuery(searchText);
  const query = useFeed({ lat, lng, radius, q: keyword });
  const widerRadius = FEED_RADII_KM.find((value) => value > radius);

  return (
    <>
      <PagedList
        query={query}
        renderItem={(post) => <PostCard post={post} />}
        header={
          <View className="-mb-1 -mt-2 gap-1">
            <View className="-mr-3 flex-row items-center">
              <View className="flex-1">
                <AddressSelector tone="surface" />
              </View>
              <IconButton
                icon="bell-plus-outline"
                color="primary"
                accessibilityLabel={t('share.alerts.title')}
                onPress={() => router.push('/share-posts/alerts')}
              />
            </View>
            <SearchField
              label={t('share.feed.search')}
              placeholder={t('share.feed.searchPlaceholder')}
              value={searchText}
              onChange={setSearchText}
            />
            <RadiusChips label={t('share.feed.radius')} value={radius} onChange={setRadius} />
          </View>
        }
        emptyState={
          <>
            <EmptyState
              illustration={keyword ? 'search' : 'box'}
              title={
                keyword ? t('share.feed.noMatchTitle') : t('share.feed.emptyTitle', { radius })
              }
              message={keyword ? t('share.feed.noMatchMessage') : t('share.feed.emptyMessage')}
              action={
                widerRadius && {
                  label: t('share.feed.widen', { radius: widerRadius }),
                  onPress: () => setRadius(widerRadius),
                }
              }
            />
            {keyword === '' ? (
              <NewPostButton isFloating={false} />
            ) : (
              <Button
                label={t('share.alerts.addFromSearch')}
                icon="bell-plus-outline"
                variant="secondary"
                onPress={() =>
                  router.push({ pathname: '/share-posts/alerts', params: { keyword } })
                }
              />
            )}
          </>
        }
      />
      {Boolean(query.data?.length) && <NewPostButton isFloating />}
    </>
  );
}
