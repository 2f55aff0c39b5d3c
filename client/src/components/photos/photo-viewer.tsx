import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { resolveApiUrl } from '../../config/api-url';
import { useTheme } from '../../context/theme-context';
import { IconButton, Text } from '../ui';

// The bars above and below the photo.
const CONTROLS_HEIGHT = 96;

/** The gallery limits panning to its item's size, so the item has the photo's aspect ratio. */
function FittedPhoto({ url }: { url: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [aspectRatio, setAspectRatio] = useState(1);
  const availableHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  return (
    <Image
      source={resolveApiUrl(url)}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, { width, height: availableHeight })}
    />
  );
}

interface PhotoViewerProps {
  photos: { url: string }[];
  initialIndex: number;
  onClose: () => void;
}

/** Full screen, with swiping, pinch and double-tap zoom. Mount it to open it. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { colorVariables } = useTheme();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View className="flex-1" style={colorVariables} onAccessibilityEscape={onClose}>
        <View
          className="flex-1 bg-scrim"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="items-end px-2">
            <IconButton
              icon="close"
              color="on-gradient"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          <GestureHandlerRootView>
            <Gallery
              ref={galleryRef}
              data={photos}
              initialIndex={initialIndex}
              onIndexChange={setIndex}
              renderItem={(photo) => <FittedPhoto url={photo.url} />}
            />
          </GestureHandlerRootView>
          {photos.length > 1 && (
            <View className="flex-row items-center justify-center gap-4">
              <IconButton
                icon="chevron-left"
                color="on-gradient"
                accessibilityLabel={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
              />
              <Text variant="label" color="on-gradient" aria-live="polite">
                {index + 1} / {photos.length}
              </Text>
              <IconButton
                icon="chevron-right"
                color="on-gradient"
                accessibilityLabel={t('photos.next')}
                isDisabled={index === photos.length - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
              />
            </View>
          )}
        </View>
      </View>
    </Modal>
  );
}
