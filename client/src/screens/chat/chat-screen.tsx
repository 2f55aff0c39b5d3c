import type { ChatMessage, ChatThread } from '@holgabun/contracts/messaging/chat';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';
import { ModerationMenu } from '../../components/moderation/moderation-menu';
import { PhotoThumbnail } from '../../components/photos/photo-thumbnail';
import {
  Card,
  getAccessibleData,
  Icon,
  Notice,
  QueryBoundary,
  Screen,
  Text,
} from '../../components/ui';
import { useChatMessages, useChatThread } from '../../hooks/use-chat';
import { useChatOutbox } from '../../hooks/use-chat-outbox';
import { useRouteId } from '../../hooks/use-route-id';
import { usePickupRequest } from '../../hooks/use-share';
import { formatUserName, getStatusLabel } from '../../localization/messages';
import { getRecordHref } from '../../utils/record-links';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';

function ReservationLink({ thread }: { thread: ChatThread }): ReactNode {
  const { t } = useTranslation();
  const { data: request } = usePickupRequest(thread.pickupRequestId);
  const title = thread.postTitle || t('share.deletedPost');
  const statusLabel = request
    ? getStatusLabel('pickup_request', request.declineReason ?? request.status)
    : '';
  const caption = request?.status === 'accepted' ? t('chat.reservationHint') : statusLabel;

  return (
    <Card
      isPadded={false}
      className="flex-row items-center gap-3 p-2.5"
      accessibilityLabel={`${title}, ${caption}`}
      onPress={() => router.push(getRecordHref('pickup_request', thread.pickupRequestId))}
    >
      <PhotoThumbnail photo={thread.postPhoto} size={44} icon="sofa-outline" />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="border-strong" />
    </Card>
  );
}

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const threadId = useRouteId();
  const threadQuery = useChatThread(threadId);
  const messagesQuery = useChatMessages(threadId);
  const outbox = useChatOutbox(threadId, messagesQuery.data);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const thread = getAccessibleData(threadQuery);

  function sendText(text: string): void {
    outbox.sendText(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  if (!thread || !messagesQuery.data) {
    return (
      <Screen title={t('chat.title')}>
        <QueryBoundary<unknown> query={thread ? messagesQuery : threadQuery}>
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <Screen
      title={formatUserName(thread.otherUserName)}
      isScrollable={false}
      headerRight={
        thread.otherUserName !== null && (
          <ModerationMenu userId={thread.otherUserId} userName={thread.otherUserName} />
        )
      }
      subheader={<ReservationLink thread={thread} />}
      footer={
        thread.isBlocked ? (
          <Notice tone="neutral" message={t('chat.errors.CHAT_BLOCKED')} />
        ) : (
          <MessageComposer threadId={threadId} onSend={sendText} />
        )
      }
    >
      <MessageList ref={listRef} thread={thread} query={messagesQuery} outbox={outbox} />
    </Screen>
  );
}
