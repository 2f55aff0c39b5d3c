import type { ChatMessage, ChatThreadDetail } from '@holgabun/contracts/messaging/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chatKeys, sendChatMessage } from '../../api/chat';
import { ConversationScreen } from '../../components/chat/conversation-screen';
import { ModerationMenu } from '../../components/moderation/moderation-menu';
import { openReportForm } from '../../components/moderation/open-report-form';
import { getAccessibleData, QueryScreen } from '../../components/ui';
import { useChatMessages, useChatThread, useReadMarker } from '../../hooks/use-chat';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { useRouteId } from '../../hooks/use-route-id';
import { formatUserName } from '../../localization/messages';
import { ThreadRecordLink } from './thread-record-link';

interface ThreadConversationProps {
  thread: ChatThreadDetail;
  messagesQuery: PagedQuery<ChatMessage>;
}

function ThreadConversation({ thread, messagesQuery }: ThreadConversationProps): ReactNode {
  const { t } = useTranslation();
  const { id, otherUserId, otherUserName } = thread;
  useReadMarker(thread, messagesQuery.data?.[0]?.sequenceNo);

  function getClosedReason(): string | undefined {
    if (otherUserName === null) {
      return t('chat.errors.CHAT_RECIPIENT_DELETED');
    }
    return thread.isBlocked ? t('chat.errors.CHAT_BLOCKED') : undefined;
  }

  return (
    <ConversationScreen
      conversationId={id}
      query={messagesQuery}
      messagesKey={chatKeys.getMessagesKey(id)}
      postMessage={(request) => sendChatMessage(id, request)}
      otherPartyName={formatUserName(otherUserName)}
      otherReadSequenceNo={thread.otherReadSequenceNo}
      introduction={
        thread.recordType === 'pickup_request'
          ? t('chat.shareIntroduction')
          : t('chat.serviceIntroduction')
      }
      closedReason={getClosedReason()}
      headerRight={
        otherUserName !== null && <ModerationMenu userId={otherUserId} userName={otherUserName} />
      }
      subheader={<ThreadRecordLink thread={thread} />}
      onReportMessage={(targetId) => openReportForm({ targetType: 'chat_message', targetId })}
    />
  );
}

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const threadId = useRouteId();
  const threadQuery = useChatThread(threadId);
  const messagesQuery = useChatMessages(threadId);
  const thread = getAccessibleData(threadQuery);

  if (!thread || !messagesQuery.data) {
    return (
      <QueryScreen<object> title={t('chat.title')} query={thread ? messagesQuery : threadQuery}>
        {() => null}
      </QueryScreen>
    );
  }
  return <ThreadConversation thread={thread} messagesQuery={messagesQuery} />;
}
