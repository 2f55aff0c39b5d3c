import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';
import { useCurrentUser } from '../../context/auth-context';
import type { ConversationMessage, MessageOutbox } from '../../hooks/use-message-outbox';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { formatDate } from '../../localization/formatters';
import { Button, Notice, Text } from '../ui';
import { MessageBubble, OutboxBubble } from './message-bubble';
import { MessageMenu } from './message-menu';

export interface MessageListProps {
  ref: Ref<FlatList<ConversationMessage>>;
  query: PagedQuery<ConversationMessage>;
  outbox: MessageOutbox;
  otherPartyName: string;
  /** Shows above the first message. */
  introduction: string;
  /** The last message that the other party has read. */
  otherReadSequenceNo?: number;
  /** Adds a report action to the menu of the other party's messages. */
  onReportMessage?: (messageId: string) => void;
  /** Adds content under the message at this index of `query.data`. */
  renderMessageFooter?: (messageIndex: number) => ReactNode;
}

function getSentDate(message: ConversationMessage): string {
  return getSeoulDate(new Date(message.sentAt));
}

/** The list is inverted: its first item and its header are at the bottom. */
export function MessageList({
  ref,
  query,
  outbox,
  otherPartyName,
  introduction,
  otherReadSequenceNo = 0,
  onReportMessage,
  renderMessageFooter,
}: MessageListProps): ReactNode {
  const userId = useCurrentUser().id;
  const { t } = useTranslation();
  const [selectedMessage, setSelectedMessage] = useState<ConversationMessage | null>(null);
  const messages = query.data ?? [];
  const lastReadMessage = messages.find(
    ({ senderId, sequenceNo }) => senderId === userId && sequenceNo <= otherReadSequenceNo,
  );

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderMessage({
    item: message,
    index,
  }: ListRenderItemInfo<ConversationMessage>): ReactElement {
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
          isOwn={message.senderId === userId}
          otherPartyName={otherPartyName}
          hasReadReceipt={message === lastReadMessage}
          onLongPress={() => setSelectedMessage(message)}
        />
        {renderMessageFooter?.(index)}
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
            <Notice tone="primary" icon="shield-check-outline" message={introduction} />
          )
        }
      />
      {selectedMessage && (
        <MessageMenu
          message={selectedMessage}
          onReport={selectedMessage.senderId === userId ? undefined : onReportMessage}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </>
  );
}
