import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import { useTheme } from '../../context/theme-context';
import { usePhotoUpload } from '../../hooks/use-photo-uploads';
import type { LocalPhoto } from '../../store/draft-photos';
import { useUploadProgress } from '../../store/upload-progress';
import { Icon, PressableArea, Text } from '../ui';

function ThumbnailOverlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 p-2">
      <View className="absolute inset-0 rounded-xl bg-scrim opacity-60" />
      {children}
    </View>
  );
}

interface LocalPhotoButtonProps {
  photo: LocalPhoto;
  number: number;
  onOpen: () => void;
  /** The thumbnail. */
  children: ReactNode;
}

/** Starts the upload of `photo`. A press retries a failed upload, and otherwise calls `onOpen`. */
export function LocalPhotoButton({
  photo,
  number,
  onOpen,
  children,
}: LocalPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const upload = usePhotoUpload(photo);
  const percent = useUploadProgress((fractions) => Math.round((fractions[photo.key] ?? 0) * 100));

  if (upload.isFetching) {
    return (
      <PressableArea
        accessibilityRole="progressbar"
        accessibilityLabel={t('photos.uploading', { number })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        onPress={onOpen}
      >
        {children}
        <ThumbnailOverlay>
          <ActivityIndicator color={colors['on-gradient']} className="grow" />
          <View className="h-1 w-full overflow-hidden rounded-full bg-border-strong">
            <View className="h-1 bg-on-gradient" style={{ width: `${percent}%` }} />
          </View>
        </ThumbnailOverlay>
      </PressableArea>
    );
  }
  if (upload.isError) {
    const isUnreadable = hasErrorCode(upload.error, 'PHOTO_UNREADABLE');
    return (
      <PressableArea
        accessibilityLabel={t('photos.retryUpload', { number })}
        onPress={upload.refetch}
      >
        {children}
        <ThumbnailOverlay>
          <Icon
            name={isUnreadable ? 'image-broken-variant' : 'refresh'}
            size={24}
            color="on-gradient"
          />
          <Text
            variant="caption"
            weight="semibold"
            color="on-gradient"
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            {isUnreadable ? t('photos.unreadable') : t('common.retry')}
          </Text>
        </ThumbnailOverlay>
      </PressableArea>
    );
  }
  return (
    <PressableArea accessibilityLabel={t('photos.open', { number })} onPress={onOpen}>
      {children}
    </PressableArea>
  );
}
