import type { ChatThread } from '@holgabun/contracts/messaging/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import { PhotoThumbnail } from '../../components/photos/photo-thumbnail';
import { Card, CountBadge, EmptyState, PagedList, Text } from '../../components/ui';
import { useChatThreads } from '../../hooks/use-chat';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useServerNow } from '../../hooks/use-server-now';
import { formatRelativeTime } from '../../localization/formatters';
import { i18n } from '../../localization/i18n';
import { formatUserName } from '../../localization/messages';
import { formatThreadTitle } from '../../localization/trade-text';
import { RECORD_ICONS } from './record-icons';

function getPreviewText({ isBlocked, lastMessageText, lastMessagePhotoCount }: ChatThread): string {
  if (isBlocked) {
    return i18n.t('chat.closed');
  }
  if (lastMessageText === null) {
    return i18n.t('inbox.noMessages');
  }
  if (lastMessageText === '' && lastMessagePhotoCount > 0) {
    return i18n.t('chat.photoCount', { count: lastMessagePhotoCount });
  }
  return lastMessageText || i18n.t('chat.deletedMessage');
}

function ThreadCard({ thread, now }: { thread: ChatThread; now: Date }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { unreadCount } = thread;
  const name = formatUserName(thread.otherUserName);
  const title = formatThreadTitle(thread);
  const preview = getPreviewText(thread);
  const unreadLabel = unreadCount > 0 && t('inbox.unreadMessages', { count: unreadCount });

  return (
    <Card
      className="flex-row items-center"
      accessibilityLabel={[name, title, unreadLabel, preview].filter(Boolean).join(', ')}
      onPress={() =>
        openRecordRow({
          recordType: 'chat_thread',
          id: thread.id,
          title: name,
          details: [title, preview],
        })
      }
    >
      {!isLargeText && (
        <PhotoThumbnail
          photo={thread.coverPhoto}
          size={60}
          icon={RECORD_ICONS[thread.recordType]}
        />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {formatRelativeTime(thread.updatedAt, now)}
          </Text>
        </View>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {title}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text
            variant="label"
            weight="regular"
            color={unreadCount > 0 ? 'foreground' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

export function ThreadList(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  return (
    <PagedList
      query={useChatThreads()}
      renderItem={(thread) => <ThreadCard thread={thread} now={now} />}
      emptyState={
        <EmptyState
          illustration="chat"
          title={t('inbox.noChatsTitle')}
          message={t('inbox.noChatsMessage')}
          action={{ label: t('share.browse'), onPress: () => router.navigate('/share') }}
        />
      }
    />
  );
}
