import { type ReactNode, useRef } from 'react';
import type { FlatList } from 'react-native';
import {
  type ConversationMessage,
  type MessageContent,
  type MessageOutboxOptions,
  useMessageOutbox,
} from '../../hooks/use-message-outbox';
import { Notice, Screen } from '../ui';
import { MessageComposer } from './message-composer';
import { MessageList, type MessageListProps } from './message-list';

interface ConversationScreenProps
  extends Omit<MessageOutboxOptions, 'history'>, Omit<MessageListProps, 'ref' | 'outbox'> {
  headerRight?: ReactNode;
  subheader?: ReactNode;
  /** Replaces the composer when no message can be sent. */
  closedReason?: string;
}

/** A screen of messages with its composer and outbox. `query` must have loaded its first page. */
export function ConversationScreen({
  conversationId,
  messagesKey,
  postMessage,
  headerRight,
  subheader,
  closedReason,
  ...listProps
}: ConversationScreenProps): ReactNode {
  const history = listProps.query.data;
  const outbox = useMessageOutbox({ conversationId, messagesKey, history, postMessage });
  const listRef = useRef<FlatList<ConversationMessage>>(null);

  function sendMessage(content: MessageContent): void {
    outbox.sendMessage(content);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      title={listProps.otherPartyName}
      isScrollable={false}
      headerRight={headerRight}
      subheader={subheader}
      footer={
        closedReason ? (
          <Notice tone="neutral" message={closedReason} />
        ) : (
          <MessageComposer conversationId={conversationId} onSend={sendMessage} />
        )
      }
    >
      <MessageList {...listProps} ref={listRef} outbox={outbox} />
    </Screen>
  );
}
