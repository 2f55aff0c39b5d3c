import { z } from 'zod';
import type { MediaKey } from './media-storage.service.ts';

export const photoVariantSchema = z.enum(['full', 'thumbnail']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

export function getPhotoMediaKey(photoId: string, variant: PhotoVariant): MediaKey {
  return { collection: 'photos', fileName: `${photoId}-${variant}.jpg` };
}

export function getPhotoPath(photoId: string, variant: PhotoVariant): string {
  return `/photos/${photoId}/${variant}`;
}
