import type { Quote } from '@holgabun/contracts/carry-out/quotes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge, ListGroup, ListRow, Section } from '../../../components/ui';
import { useChatThreads } from '../../../hooks/use-chat';
import { getRecordHref } from '../../../utils/record-links';

interface PartnerQuestionsProps {
  requestId: string;
  quotes: Quote[];
}

/** The chats of partners who have not quoted. A quote has its own chat button. */
export function PartnerQuestions({ requestId, quotes }: PartnerQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const { data: threads = [] } = useChatThreads();
  const questionThreads = threads.filter(
    ({ id, recordId, lastMessageText }) =>
      recordId === requestId &&
      lastMessageText !== null &&
      !quotes.some((quote) => quote.threadId === id),
  );

  if (questionThreads.length === 0) {
    return null;
  }
  return (
    <Section title={t('carryOut.comparison.questions')}>
      <ListGroup>
        {questionThreads.map(({ id, otherUserName, lastMessageText, unreadCount }) => (
          <ListRow
            key={id}
            icon="chat-question-outline"
            title={otherUserName ?? t('common.deletedUser')}
            subtitle={lastMessageText ?? undefined}
            trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
            onPress={() => router.push(getRecordHref('chat_thread', id))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
