import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { SharePostDetail } from '@holgabun/contracts/share/share-posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserRow } from '../../components/share/user-row';
import { Card, Divider, Icon, type IconName, StatusChip, Text } from '../../components/ui';
import { useServerNow } from '../../hooks/use-server-now';
import { formatDateTime, formatRelativeTime } from '../../localization/formatters';

function DetailLine({
  icon,
  text,
  caption,
}: {
  icon: IconName;
  text: string;
  caption?: string;
}): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={20} color="primary" />
      <View className="flex-1">
        <Text variant="label">{text}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PostHeading({ post }: { post: SharePostDetail }): ReactNode {
  return (
    <View className="gap-1.5">
      <StatusChip recordType="share_post" status={post.status} />
      <Text variant="title" accessibilityRole="header">
        {post.title}
      </Text>
    </View>
  );
}

export function PostSummary({ post }: { post: SharePostDetail }): ReactNode {
  const { t } = useTranslation();
  const age = formatRelativeTime(post.createdAt, useServerNow());
  const requestCount = t('share.requestCount', { count: post.pendingRequestCount });
  return (
    <Card>
      <UserRow
        name={post.ownerName}
        caption={post.pendingRequestCount > 0 ? `${age} · ${requestCount}` : age}
      />
      {post.description !== '' && <Text selectable>{post.description}</Text>}
      <Divider />
      <DetailLine
        icon="clock-outline"
        text={t('share.window.until', { deadline: formatDateTime(post.availableUntil) })}
      />
      <DetailLine
        icon="map-marker-outline"
        text={post.address ? formatFullAddress(post.address) : post.neighborhood}
        caption={t('share.post.addressPrivacy')}
      />
    </Card>
  );
}
