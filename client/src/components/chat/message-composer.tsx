import { MAX_PHOTO_COUNT } from '@holgabun/contracts/common/fields';
import {
  MAX_CHAT_MESSAGE_LENGTH,
  sendMessageRequestSchema,
} from '@holgabun/contracts/messaging/chat';
import { toFieldErrors } from '@holgabun/contracts/common/errors';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { z } from 'zod';
import { useTheme } from '../../context/theme-context';
import { useIsOnline } from '../../hooks/use-is-online';
import type { MessageContent } from '../../hooks/use-message-outbox';
import { useStoredValue } from '../../hooks/use-stored-value';
import { getErrorCodeText } from '../../localization/messages';
import { draftPhotosSchema, type LocalPhoto } from '../../store/draft-photos';
import { DraftPhotoList } from '../photos/draft-photo-list';
import { PhotoSourceButtons } from '../photos/photo-source-buttons';
import { FieldErrorText, IconButton } from '../ui';

const draftSchema = z.string();
const contentSchema = z.object({ text: sendMessageRequestSchema.shape.text });

interface MessageComposerProps {
  conversationId: string;
  onSend: (content: MessageContent) => void;
}

export function MessageComposer({ conversationId, onSend }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [text = '', setText] = useStoredValue(`chat-draft/${conversationId}`, draftSchema);
  const [photos = [], setPhotos] = useStoredValue(
    `chat-draft-photos/${conversationId}`,
    draftPhotosSchema,
  );
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const { data: content, error } = contentSchema.safeParse({ text });
  const errorCode = error && toFieldErrors(error.issues).text?.code;
  const canSend = content !== undefined && (content.text !== '' || photos.length > 0);

  function sendMessage(): void {
    if (canSend) {
      onSend({ text: content.text, photos });
      setText(undefined);
      setPhotos(undefined);
    }
  }

  function addPhotos(newPhotos: LocalPhoto[]): void {
    setPhotos([...photos, ...newPhotos]);
    setIsChoosingSource(false);
  }

  return (
    <>
      {photos.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" className="grow-0">
          <DraftPhotoList
            photos={photos}
            onRemove={(removedPhoto) => setPhotos(photos.filter((photo) => photo !== removedPhoto))}
          />
        </ScrollView>
      )}
      {isChoosingSource && <PhotoSourceButtons maxCount={remainingCount} onPicked={addPhotos} />}
      {errorCode && (
        <FieldErrorText error={getErrorCodeText(errorCode, { limit: MAX_CHAT_MESSAGE_LENGTH })} />
      )}
      <View className="-mx-3 -my-1 flex-row items-end">
        <IconButton
          icon={isChoosingSource ? 'close' : 'image-plus-outline'}
          color="muted"
          accessibilityLabel={isChoosingSource ? t('common.close') : t('chat.attachPhotos')}
          isDisabled={remainingCount === 0}
          onPress={() => setIsChoosingSource(!isChoosingSource)}
        />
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
          isDisabled={!canSend || !isOnline}
          onPress={sendMessage}
        />
      </View>
    </>
  );
}
