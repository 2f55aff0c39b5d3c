import type { Photo } from '@holgabun/contracts/common/photos';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '../../context/device-services-context';
import { type DraftPhoto, isLocalPhoto } from '../../store/draft-photos';
import { Icon, PressableArea } from '../ui';
import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoUploadStatus } from './photo-upload-status';
import { PhotoViewer } from './photo-viewer';

interface DraftPhotoListProps {
  photos: DraftPhoto[];
  onRemove: (photo: DraftPhoto) => void;
}

export function DraftPhotoList({ photos, onRemove }: DraftPhotoListProps): ReactNode {
  const { t } = useTranslation();
  const { photoStorage } = useDeviceServices();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function getUrls(photo: DraftPhoto): Pick<Photo, 'url' | 'thumbnailUrl'> {
    if (!isLocalPhoto(photo)) {
      return photo;
    }
    const url = photoStorage.findPhotoUri(photo.key) ?? photo.pickedUri;
    return { url, thumbnailUrl: url };
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={isLocalPhoto(photo) ? photo.key : photo.id}>
          <PressableArea
            accessibilityLabel={t('photos.open', { number: index + 1 })}
            onPress={() => setViewerIndex(index)}
          >
            <PhotoThumbnail photo={getUrls(photo)} size={88} />
          </PressableArea>
          {isLocalPhoto(photo) && <PhotoUploadStatus photo={photo} number={index + 1} />}
          <PressableArea
            accessibilityLabel={t('photos.remove', { number: index + 1 })}
            onPress={() => onRemove(photo)}
            className="absolute right-0 top-0 h-touch w-touch items-end p-1"
          >
            <View className="rounded-full bg-foreground p-1">
              <Icon name="close" size={14} color="surface" />
            </View>
          </PressableArea>
        </View>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos.map(getUrls)}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
