import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreadUnreadCount } from '../../hooks/use-home-summary';
import { getRecordHref } from '../../utils/record-links';
import { Button, type ButtonProps } from '../ui';

interface ChatButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'className' | 'accessibilityLabel'
> {
  threadId: string;
}

/** Opens a thread. The label includes its unread count. */
export function ChatButton({ threadId, ...buttonProps }: ChatButtonProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useThreadUnreadCount(threadId);
  return (
    <Button
      variant="secondary"
      {...buttonProps}
      label={unreadCount > 0 ? t('chat.titleWithUnread', { count: unreadCount }) : t('chat.title')}
      icon={unreadCount > 0 ? 'chat-processing' : 'chat-outline'}
      onPress={() => router.push(getRecordHref('chat_thread', threadId))}
    />
  );
}
