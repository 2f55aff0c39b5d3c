import type { ChatMessage, ChatThread } from '@holgabun/contracts/messaging/chat';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';
import { Button, Notice, Text } from '../../components/ui';
import { useReadMarker } from '../../hooks/use-chat';
import type { ChatOutbox } from '../../hooks/use-chat-outbox';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { formatDate } from '../../localization/formatters';
import { MessageBubble, OutboxBubble } from './message-bubble';
import { MessageMenu } from './message-menu';

interface MessageListProps {
  ref: Ref<FlatList<ChatMessage>>;
  thread: ChatThread;
  query: PagedQuery<ChatMessage>;
  outbox: ChatOutbox;
}

function getSentDate(message: ChatMessage): string {
  return getSeoulDate(new Date(message.sentAt));
}

/** The list is inverted: its first item and its header are at the bottom. */
export function MessageList({ ref, thread, query, outbox }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(null);
  const messages = query.data ?? [];
  const lastReadMessage = messages.find(
    ({ senderId, sequenceNo }) =>
      senderId !== thread.otherUserId && sequenceNo <= thread.otherReadSequenceNo,
  );
  useReadMarker(thread, messages[0]?.sequenceNo);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderMessage({ item: message, index }: ListRenderItemInfo<ChatMessage>): ReactElement {
    const previousMessage = messages[index + 1];
    const isFirstOfDay = !previousMessage || getSentDate(previousMessage) !== getSentDate(message);
    return (
      <View className="pt-2">
        {isFirstOfDay && (
          <Text variant="caption" color="muted" className="pb-3 pt-2 text-center">
            {formatDate(getSentDate(message))}
          </Text>
        )}
        <MessageBubble
          message={message}
          thread={thread}
          hasReadReceipt={message === lastReadMessage}
          onLongPress={() => setSelectedMessage(message)}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        data={messages}
        renderItem={renderMessage}
        initialNumToRender={15}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-end px-gutter py-3"
        ListHeaderComponent={
          <View className="gap-2 pt-2">
            {outbox.entries.map((entry) => (
              <OutboxBubble key={entry.clientMessageId} entry={entry} outbox={outbox} />
            ))}
          </View>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label={t('chat.loadOlder')}
              variant="ghost"
              size="small"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : (
            <Notice tone="primary" icon="shield-check-outline" message={t('chat.introduction')} />
          )
        }
      />
      {selectedMessage && (
        <MessageMenu message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </>
  );
}
