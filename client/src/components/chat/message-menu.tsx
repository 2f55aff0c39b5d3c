import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationMessage } from '../../hooks/use-message-outbox';
import { copyText } from '../../services/clipboard';
import { ListGroup, ListRow, Sheet } from '../ui';

interface MessageMenuProps {
  message: ConversationMessage;
  onReport?: (messageId: string) => void;
  onClose: () => void;
}

export function MessageMenu({ message, onReport, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation();

  async function copyMessage(): Promise<void> {
    onClose();
    await copyText(message.text);
  }

  function reportMessage(): void {
    onClose();
    onReport?.(message.id);
  }

  return (
    <Sheet isVisible title={t('chat.messageMenu')} onClose={onClose}>
      <ListGroup>
        {message.text !== '' && (
          <ListRow icon="content-copy" title={t('common.copy')} onPress={copyMessage} />
        )}
        {onReport && (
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
