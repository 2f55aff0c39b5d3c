import { PHOTO_LONG_EDGE_PX } from '@holgabun/contracts/common/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

let resizeQueue: Promise<unknown> = Promise.resolve();

async function writeResizedJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of zero, so the size comes from the decoded, upright image.
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > PHOTO_LONG_EDGE_PX) {
    context.resize(
      width >= height ? { width: PHOTO_LONG_EDGE_PX } : { height: PHOTO_LONG_EDGE_PX },
    );
  }
  const resizedImage = await context.renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [originalImage, resizedImage, context]) {
    nativeObject.release();
  }
  return uri;
}

/**
 * Converts a picked image of any format, HEIC included, to a temporary JPEG whose long edge is at
 * most `PHOTO_LONG_EDGE_PX`. Calls run one at a time, because a decoded photo can take 200 MB.
 */
export function resizePhoto(sourceUri: string): Promise<string> {
  const result = resizeQueue.then(() => writeResizedJpeg(sourceUri));
  resizeQueue = Promise.allSettled([result]);
  return result;
}
