import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhotoPermission } from '../../hooks/use-photo-permission';
import type { PhotoSource } from '../../services/device/photo-picker';
import { Icon, type IconName, Notice, PressableArea, Text } from '../ui';

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'gallery'];
export const PHOTO_SOURCE_ICONS: Record<PhotoSource, IconName> = {
  camera: 'camera-outline',
  gallery: 'image-multiple-outline',
};

interface PhotoSourceButtonsProps {
  isRequired: boolean;
  /** Called once the permission for `source` is granted. */
  onSelect: (source: PhotoSource) => Promise<void>;
}

/** One button for each source whose permission is not denied. */
export function PhotoSourceButtons({ isRequired, onSelect }: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const permissions = {
    camera: usePhotoPermission('camera'),
    gallery: usePhotoPermission('gallery'),
  };
  const sources = PHOTO_SOURCES.filter((source) => permissions[source].state !== 'denied');

  async function selectSource(source: PhotoSource): Promise<void> {
    if (await permissions[source].requestAccess()) {
      await onSelect(source);
    }
  }

  if (!permissions.camera.state || !permissions.gallery.state) {
    return <View className="h-20" />;
  }
  if (sources.length === 0) {
    return (
      <Notice
        tone={isRequired ? 'warning' : 'neutral'}
        icon="camera-off-outline"
        message={isRequired ? t('photos.deniedRequired') : t('photos.deniedOptional')}
        action={{ label: t('photos.openSettings'), onPress: permissions.gallery.enableAccess }}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      {sources.map((source) => (
        <PressableArea
          key={source}
          accessibilityLabel={t(`photos.sources.${source}`)}
          onPress={() => selectSource(source)}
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
