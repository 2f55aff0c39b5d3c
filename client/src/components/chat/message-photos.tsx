import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { DraftPhoto } from '../../store/draft-photos';
import { PhotoThumbnail } from '../photos/photo-thumbnail';
import { PhotoViewer } from '../photos/photo-viewer';
import { usePhotoUrls } from '../photos/use-photo-urls';

const SINGLE_PHOTO_SIZE = 184;
const GRID_PHOTO_SIZE = 90;

interface MessagePhotosProps {
  photos: DraftPhoto[];
  isOwn: boolean;
  onLongPress?: () => void;
}

export function MessagePhotos({ photos, isOwn, onLongPress }: MessagePhotosProps): ReactNode {
  const { t } = useTranslation();
  const photoUrls = usePhotoUrls(photos);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <View
      className={clsx('flex-row flex-wrap gap-1', isOwn && 'justify-end')}
      style={{ width: SINGLE_PHOTO_SIZE }}
    >
      {photoUrls.map((urls, index) => (
        <Pressable
          key={index}
          accessibilityRole="button"
          accessibilityLabel={t('photos.open', { number: index + 1 })}
          accessibilityActions={
            onLongPress && [{ name: 'longpress', label: t('chat.messageMenu') }]
          }
          onAccessibilityAction={onLongPress}
          onLongPress={onLongPress}
          onPress={() => setViewerIndex(index)}
          className="active:opacity-70"
        >
          <PhotoThumbnail
            photo={urls}
            size={photos.length === 1 ? SINGLE_PHOTO_SIZE : GRID_PHOTO_SIZE}
          />
        </Pressable>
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
