import type { Photo } from '@holgabun/contracts/common/photos';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { resolveApiUrl } from '../../config/api-url';
import { PressableArea, Text } from '../ui';
import { PhotoViewer } from './photo-viewer';

const ASPECT_RATIO = 8 / 7;

export function PhotoCarousel({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photos.length === 0) {
    return null;
  }
  return (
    <View
      className="overflow-hidden rounded-action bg-neutral-tint"
      style={{ aspectRatio: ASPECT_RATIO }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <PressableArea
            key={photo.id}
            accessibilityLabel={t('photos.open', { number: index + 1 })}
            onPress={() => setViewerIndex(index)}
          >
            <Image
              source={resolveApiUrl(photo.url)}
              placeholder={{ uri: resolveApiUrl(photo.thumbnailUrl) }}
              placeholderContentFit="cover"
              style={{ width, aspectRatio: ASPECT_RATIO }}
            />
          </PressableArea>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View
          aria-hidden
          className="absolute bottom-3 right-3 rounded-full bg-surface px-2.5 py-0.5"
        >
          <Text variant="caption" weight="semibold">
            {visibleIndex + 1} / {photos.length}
          </Text>
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
