import {
  MAX_CHAT_MESSAGE_LENGTH,
  sendMessageRequestSchema,
} from '@holgabun/contracts/messaging/chat';
import { toFieldErrors } from '@holgabun/contracts/common/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { z } from 'zod';
import { FieldErrorText, IconButton } from '../../components/ui';
import { useTheme } from '../../context/theme-context';
import { useIsOnline } from '../../hooks/use-is-online';
import { useStoredValue } from '../../hooks/use-stored-value';
import { getErrorCodeText } from '../../localization/messages';

const draftSchema = z.string();

interface MessageComposerProps {
  threadId: string;
  onSend: (text: string) => void;
}

export function MessageComposer({ threadId, onSend }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [text = '', setText] = useStoredValue(`chat-draft/${threadId}`, draftSchema);
  const { data: request, error } = sendMessageRequestSchema.safeParse({ text });
  const errorCode = error && toFieldErrors(error.issues).text?.code;

  function sendMessage(): void {
    if (request) {
      onSend(request.text);
      setText(undefined);
    }
  }

  return (
    <>
      {errorCode && errorCode !== 'REQUIRED' && (
        <FieldErrorText error={getErrorCodeText(errorCode, { limit: MAX_CHAT_MESSAGE_LENGTH })} />
      )}
      <View className="-my-1 -mr-3 flex-row items-end gap-1">
        <TextInput
          multiline
          value={text}
          onChangeText={setText}
          accessibilityLabel={t('chat.message')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          className="max-h-32 min-h-touch flex-1 rounded-3xl bg-background px-4 py-3.5 font-sans text-input text-foreground"
        />
        <IconButton
          icon="send"
          color="primary"
          accessibilityLabel={t('chat.send')}
          isDisabled={!request || !isOnline}
          onPress={sendMessage}
        />
      </View>
    </>
  );
}
