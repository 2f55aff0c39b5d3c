import { MAX_PHOTO_MEGAPIXELS } from '@holgabun/contracts/common/photos';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { ApiError } from '../http/api-error.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 80;
const MAX_SMALL_IMAGE_PIXEL_COUNT = 6_000_000;

// A progressive 50-megapixel JPEG takes up to 300 MB to decode. Together these queues also leave one
// of libuv's four threads free for file reads.
const largeImageQueue = new PQueue({ concurrency: 1 });
const smallImageQueue = new PQueue({ concurrency: 2 });

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);
// One thread for each image leaves the other cores to requests.
sharp.concurrency(1);

export interface JpegImage {
  bytes: Buffer;
  width: number;
  height: number;
}

function throwUnreadableError(): never {
  throw new ApiError('PHOTO_UNREADABLE', 'file must be a complete JPEG, PNG or WebP image');
}

/** Reads only the header, so that an oversized image is rejected before it is decoded. */
async function readPixelCount(bytes: Buffer): Promise<number> {
  if (bytes.length === 0) {
    throwUnreadableError();
  }
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnreadableError();
  }
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    const message = `image must be at most ${MAX_PHOTO_MEGAPIXELS} megapixels, received ${width}x${height}`;
    throw new ApiError('PHOTO_TOO_MANY_PIXELS', message, {
      params: { limit: MAX_PHOTO_MEGAPIXELS },
    });
  }
  return width * height;
}

/** Validates an image by its content, and returns it as an upright JPEG without EXIF data. */
export async function convertToJpeg(bytes: Buffer, longEdgePx: number): Promise<JpegImage> {
  const pixelCount = await readPixelCount(bytes);
  const queue = pixelCount > MAX_SMALL_IMAGE_PIXEL_COUNT ? largeImageQueue : smallImageQueue;
  const pipeline = sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
  const { data, info } = await queue
    .add(() => pipeline.toBuffer({ resolveWithObject: true }), { throwOnTimeout: true })
    .catch(throwUnreadableError);
  return { bytes: data, width: info.width, height: info.height };
}
