import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, SegmentedControl } from '../../components/ui';
import { useOwnPosts, useOwnRequests } from '../../hooks/use-share';
import { openPostForm } from './new-post-button';
import { PostCard } from './post-card';

function OwnPostList(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOwnPosts()}
      renderItem={(post) => (
        <PostCard post={post} record={{ type: 'share_post', id: post.id, status: post.status }} />
      )}
      emptyState={
        <EmptyState
          illustration="box"
          title={t('share.mine.noPostsTitle')}
          message={t('share.mine.noPostsMessage')}
          action={{ label: t('share.give'), onPress: openPostForm }}
        />
      }
    />
  );
}

function OwnRequestList(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOwnRequests()}
      renderItem={({ id, post, status, declineReason }) => (
        <PostCard
          post={post}
          record={{ type: 'pickup_request', id, status: declineReason ?? status }}
        />
      )}
      emptyState={
        <EmptyState
          illustration="search"
          title={t('share.mine.noRequestsTitle')}
          message={t('share.mine.noRequestsMessage')}
          action={{ label: t('share.browse'), onPress: () => router.dismissTo('/share') }}
        />
      }
    />
  );
}

export function OwnSharesScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<'posts' | 'requests'>('posts');
  return (
    <Screen
      title={t('share.mine.title')}
      isScrollable={false}
      subheader={
        <SegmentedControl
          label={t('share.mine.title')}
          options={[
            { value: 'posts', label: t('share.mine.posts') },
            { value: 'requests', label: t('share.mine.requests') },
          ]}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'posts' ? <OwnPostList /> : <OwnRequestList />}
    </Screen>
  );
}
