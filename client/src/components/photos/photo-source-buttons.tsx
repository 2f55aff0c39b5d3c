import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '../../context/device-services-context';
import { useCameraPermission } from '../../hooks/use-camera-permission';
import type { PhotoSource } from '../../services/device/photo-picker';
import { showErrorToast } from '../../services/feedback';
import { createLocalPhoto, type LocalPhoto } from '../../store/draft-photos';
import { Icon, type IconName, PressableArea, Text } from '../ui';

export const PHOTO_SOURCE_ICONS: Record<PhotoSource, IconName> = {
  camera: 'camera-outline',
  gallery: 'image-multiple-outline',
};

interface PhotoSourceButtonsProps {
  maxCount: number;
  /** Gets an empty list when the user cancels. */
  onPicked: (photos: LocalPhoto[]) => void;
}

/** The gallery's button, and the camera's unless its permission is denied. */
export function PhotoSourceButtons({ maxCount, onPicked }: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useDeviceServices();
  const camera = useCameraPermission();
  const [isPicking, setIsPicking] = useState(false);
  const sources: PhotoSource[] = camera.state === 'denied' ? ['gallery'] : ['camera', 'gallery'];

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setIsPicking(true);
    try {
      if (source === 'gallery' || (await camera.requestAccess())) {
        const pickedUris = await photoPicker.pickPhotos(source, maxCount);
        onPicked(pickedUris.map(createLocalPhoto));
      }
    } catch {
      showErrorToast(t('photos.pickFailed'));
    }
    setIsPicking(false);
  }

  if (!camera.state) {
    return <View className="h-20" />;
  }
  return (
    <View className="flex-row gap-2">
      {sources.map((source) => (
        <PressableArea
          key={source}
          accessibilityLabel={t(`photos.sources.${source}`)}
          disabled={isPicking}
          onPress={() => pickPhotos(source)}
          className="min-h-20 flex-1 items-center justify-center gap-1 rounded-card border border-dashed border-border-strong bg-surface p-2"
        >
          <Icon name={PHOTO_SOURCE_ICONS[source]} size={24} color="primary" />
          <Text variant="caption" weight="semibold" className="text-center">
            {t(`photos.sources.${source}`)}
          </Text>
        </PressableArea>
      ))}
    </View>
  );
}
