import type { Address } from '@holgabun/contracts/addresses/addresses';
import { FEED_RADII_KM } from '@holgabun/contracts/share/share-rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { AddressSelector } from '../../components/addresses/address-selector';
import { ChipGroup, EmptyState, PagedList, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useFeed } from '../../hooks/use-share';
import { useStoredValue } from '../../hooks/use-stored-value';
import { NewPostButton } from './new-post-button';
import { PostCard } from './post-card';

const DEFAULT_RADIUS_KM = 3;
const radiusSchema = z.literal(FEED_RADII_KM);

export function FeedList({ address: { lat, lng } }: { address: Address }): ReactNode {
  const { t } = useTranslation();
  const [radius = DEFAULT_RADIUS_KM, setRadius] = useStoredValue('feed-radius', radiusSchema);
  const [searchText, setSearchText] = useState('');
  const keyword = useDebouncedValue(searchText.trim());
  const query = useFeed({ lat, lng, radius, q: keyword });
  const widerRadius = FEED_RADII_KM.find((value) => value > radius);
  const radiusOptions = FEED_RADII_KM.map((value) => ({
    value,
    label: t('share.distance.kilometers', { value }),
  }));

  return (
    <>
      <PagedList
        query={query}
        renderItem={(post) => <PostCard post={post} />}
        header={
          <View className="-mb-1 -mt-2 gap-1">
            <AddressSelector tone="surface" />
            <SearchField
              label={t('share.feed.search')}
              placeholder={t('share.feed.searchPlaceholder')}
              value={searchText}
              onChange={setSearchText}
            />
            <ChipGroup
              label={t('share.feed.radius')}
              options={radiusOptions}
              value={radius}
              onChange={setRadius}
              isScrollable
            />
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
            {keyword === '' && <NewPostButton isFloating={false} />}
          </>
        }
      />
      {Boolean(query.data?.length) && <NewPostButton isFloating />}
    </>
  );
}
