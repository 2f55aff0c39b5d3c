import type { SharePost } from '@holgabun/contracts/share/share-posts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import { PhotoThumbnail } from '../../components/photos/photo-thumbnail';
import { Card, Icon, StatusChip, Text } from '../../components/ui';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useSeoulToday } from '../../hooks/use-server-now';
import { getStatusLabel } from '../../localization/messages';
import { formatDistance, formatPickupWindow } from './share-text';

interface PostCardProps {
  post: SharePost & { distanceMeters?: number };
  /** The record that the card opens and whose status it shows. By default it opens the post. */
  record?: { type: 'share_post' | 'pickup_request'; id: string; status: string };
}

export const PostCard = memo(function PostCard({ post, record }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const today = useSeoulToday();
  const { distanceMeters, neighborhood, pendingRequestCount } = post;
  const title = post.title || t('share.deletedPost');
  const location =
    distanceMeters === undefined
      ? neighborhood
      : `${neighborhood} · ${formatDistance(distanceMeters)}`;
  const pickupWindow =
    post.status === 'open' ? formatPickupWindow(post.availableUntil, today) : null;
  const statusLabel = record && getStatusLabel(record.type, record.status);
  const recordType = record?.type ?? 'share_post';
  const { id, status } = record ?? post;
  const details = [post.description, location, pickupWindow];

  return (
    <Card
      isPadded={false}
      className="flex-row gap-3.5 p-3"
      accessibilityLabel={[title, location, pickupWindow, statusLabel].filter(Boolean).join(', ')}
      onPress={() => openRecordRow({ recordType, id, status, title, details })}
    >
      <PhotoThumbnail photo={post.coverPhoto} size={isLargeText ? 64 : 100} icon="sofa-outline" />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {location}
        </Text>
        {pickupWindow !== null && (
          <Text variant="caption" weight="semibold" color="primary">
            {pickupWindow}
          </Text>
        )}
        <View className="mt-auto flex-row flex-wrap items-center gap-2 pt-1">
          {record && <StatusChip recordType={record.type} status={record.status} />}
          {pendingRequestCount > 0 && (
            <View className="ml-auto flex-row items-center gap-1">
              <Icon name="account-multiple-outline" size={16} color="muted" />
              <Text variant="caption" color="muted">
                {t('share.requestCount', { count: pendingRequestCount })}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
});
