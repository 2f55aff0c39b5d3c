import { PHOTO_LONG_EDGE_PX } from '@holgabun/contracts/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalPhoto } from './device/photo-picker';

const JPEG_QUALITY = 0.8;

/** Writes a temporary JPEG whose long edge is at most `PHOTO_LONG_EDGE_PX`. */
export async function resizePhoto({ uri, width, height }: LocalPhoto): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_LONG_EDGE_PX) {
    context.resize(
      width >= height ? { width: PHOTO_LONG_EDGE_PX } : { height: PHOTO_LONG_EDGE_PX },
    );
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}
