import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type {
  ConversationMessage,
  MessageContent,
  MessageOutbox,
  OutboxEntry,
} from '../../hooks/use-message-outbox';
import { formatTime } from '../../localization/formatters';
import { Button, IconButton, Text } from '../ui';
import { MessagePhotos } from './message-photos';

interface BubbleProps extends MessageContent {
  isOwn: boolean;
  caption: string;
  senderName: string;
  onLongPress?: () => void;
}

function Bubble({ text, photos, isOwn, caption, senderName, onLongPress }: BubbleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={clsx('items-end gap-1.5', isOwn ? 'flex-row-reverse' : 'flex-row')}>
      <View className={clsx('max-w-[74%] gap-1', isOwn ? 'items-end' : 'items-start')}>
        {photos.length > 0 && (
          <MessagePhotos photos={photos} isOwn={isOwn} onLongPress={onLongPress} />
        )}
        {text !== '' && (
          <Pressable
            accessibilityRole="text"
            accessibilityLabel={`${senderName}, ${text}, ${caption}`}
            accessibilityActions={
              onLongPress && [{ name: 'longpress', label: t('chat.messageMenu') }]
            }
            onAccessibilityAction={onLongPress}
            onLongPress={onLongPress}
            className={clsx(
              'max-w-full rounded-action px-3.5 py-2',
              isOwn ? 'rounded-br-md bg-primary' : 'rounded-bl-md border border-border bg-surface',
            )}
          >
            <Text color={isOwn ? 'on-primary' : 'foreground'}>{text}</Text>
          </Pressable>
        )}
      </View>
      <Text
        aria-hidden
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.2}
        className={clsx('shrink', isOwn && 'text-right')}
      >
        {caption}
      </Text>
    </View>
  );
}

function DeletedMessageBubble({ isOwn }: { isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'max-w-[74%] rounded-action border border-border px-3.5 py-2',
        isOwn ? 'self-end' : 'self-start',
      )}
    >
      <Text color="muted">{t('chat.deletedMessage')}</Text>
    </View>
  );
}

interface MessageBubbleProps {
  message: ConversationMessage;
  isOwn: boolean;
  otherPartyName: string;
  /** True for the user's latest message that the other user has read. */
  hasReadReceipt: boolean;
  onLongPress: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  otherPartyName,
  hasReadReceipt,
  onLongPress,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  if (message.text === '' && message.photos.length === 0) {
    return <DeletedMessageBubble isOwn={isOwn} />;
  }
  const time = formatTime(message.sentAt);
  return (
    <Bubble
      text={message.text}
      photos={message.photos}
      isOwn={isOwn}
      caption={hasReadReceipt ? `${t('chat.read')}\n${time}` : time}
      senderName={isOwn ? t('chat.me') : otherPartyName}
      onLongPress={onLongPress}
    />
  );
}

export function OutboxBubble({
  entry,
  outbox,
}: {
  entry: OutboxEntry;
  outbox: MessageOutbox;
}): ReactNode {
  const { t } = useTranslation();
  const isSending = outbox.isSending(entry);
  return (
    <View>
      <Bubble
        text={entry.text}
        photos={entry.photos}
        isOwn
        caption={isSending ? t('chat.sending') : ''}
        senderName={t('chat.me')}
      />
      {!isSending && (
        <View className="flex-row flex-wrap items-center justify-end">
          <Text variant="caption" color="error" accessibilityRole="alert">
            {t('chat.sendFailed')}
          </Text>
          <Button
            label={t('chat.resend')}
            icon="refresh"
            variant="ghost"
            size="small"
            onPress={() => outbox.resendEntry(entry)}
          />
          <IconButton
            icon="trash-can-outline"
            color="muted"
            accessibilityLabel={t('chat.discard')}
            onPress={() => outbox.discardEntry(entry)}
          />
        </View>
      )}
    </View>
  );
}
