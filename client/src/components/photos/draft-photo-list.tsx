import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type DraftPhoto, isLocalPhoto } from '../../store/draft-photos';
import { Icon, PressableArea, Text } from '../ui';
import { LocalPhotoButton } from './local-photo-button';
import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';
import { usePhotoUrls } from './use-photo-urls';

interface DraftPhotoListProps {
  photos: DraftPhoto[];
  onRemove: (photo: DraftPhoto) => void;
}

export function DraftPhotoList({ photos, onRemove }: DraftPhotoListProps): ReactNode {
  const { t } = useTranslation();
  const photoUrls = usePhotoUrls(photos);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function renderPhotoButton(photo: DraftPhoto, index: number): ReactNode {
    const number = index + 1;
    const thumbnail = <PhotoThumbnail photo={photoUrls[index]} size={88} />;
    const openViewer = (): void => setViewerIndex(index);
    return isLocalPhoto(photo) ? (
      <LocalPhotoButton photo={photo} number={number} onOpen={openViewer}>
        {thumbnail}
      </LocalPhotoButton>
    ) : (
      <PressableArea accessibilityLabel={t('photos.open', { number })} onPress={openViewer}>
        {thumbnail}
      </PressableArea>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {photos.map((photo, index) => (
        <View key={isLocalPhoto(photo) ? photo.key : photo.id}>
          {renderPhotoButton(photo, index)}
          <PressableArea
            accessibilityLabel={t('photos.remove', { number: index + 1 })}
            onPress={() => onRemove(photo)}
            className="h-touch flex-row items-center justify-center gap-1"
          >
            <Icon name="trash-can-outline" size={16} color="muted" />
            <Text variant="caption" weight="semibold" color="muted" maxFontSizeMultiplier={1.2}>
              {t('photos.removeLabel')}
            </Text>
          </PressableArea>
        </View>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photoUrls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
