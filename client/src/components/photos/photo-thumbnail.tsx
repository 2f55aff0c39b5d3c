import type { Photo } from '@holgabun/contracts/common/photos';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '../../config/api-url';
import { Icon, type IconName } from '../ui';

const FADE_DURATION_MS = 150;

interface PhotoThumbnailProps {
  photo: Pick<Photo, 'thumbnailUrl'> | null | undefined;
  size: number;
  /** Shows when there is no photo, and until the photo has loaded. */
  icon?: IconName;
}

export function PhotoThumbnail({
  photo,
  size,
  icon = 'image-outline',
}: PhotoThumbnailProps): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-xl bg-neutral-tint"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size * 0.4} color="border-strong" />
      {photo && (
        <Image
          source={resolveApiUrl(photo.thumbnailUrl)}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
