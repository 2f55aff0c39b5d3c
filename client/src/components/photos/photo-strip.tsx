import type { Photo } from '@holgabun/contracts/common/photos';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PressableArea } from '../ui';
import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';

export function PhotoStrip({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-2"
      >
        {photos.map((photo, index) => (
          <PressableArea
            key={photo.id}
            accessibilityLabel={t('photos.open', { number: index + 1 })}
            onPress={() => setViewerIndex(index)}
          >
            <PhotoThumbnail photo={photo} size={88} />
          </PressableArea>
        ))}
      </ScrollView>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
