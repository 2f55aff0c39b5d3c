import type { ChatMessage } from '@holgabun/contracts/messaging/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { copyText } from '../../services/clipboard';

interface MessageMenuProps {
  message: ChatMessage;
  onClose: () => void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === message.senderId;

  async function copyMessage(): Promise<void> {
    onClose();
    await copyText(message.text);
  }

  function reportMessage(): void {
    onClose();
    router.push({
      pathname: '/report',
      params: { targetType: 'chat_message', targetId: message.id },
    });
  }

  return (
    <Sheet isVisible title={t('chat.messageMenu')} onClose={onClose}>
      <ListGroup>
        <ListRow icon="content-copy" title={t('common.copy')} onPress={copyMessage} />
        {!isOwn && (
          <ListRow
            icon="flag-outline"
            tone="warning"
            title={t('moderation.report.chat_message')}
            onPress={reportMessage}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
