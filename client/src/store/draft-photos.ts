import { MAX_PHOTO_COUNT } from '@holgabun/contracts/common/fields';
import { photoSchema } from '@holgabun/contracts/common/photos';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

/** `key` names the file in `PhotoStorage`, and is the upload's idempotency key. */
const localPhotoSchema = z.object({ key: z.string(), pickedUri: z.string() });
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

/** A form's photo: one picked on this phone, or one that an earlier record already uses. */
const draftPhotoSchema = z.union([localPhotoSchema, photoSchema]);
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export const draftPhotosSchema = z.array(draftPhotoSchema).max(MAX_PHOTO_COUNT);
export const requiredDraftPhotosSchema = draftPhotosSchema.min(1);

export function createLocalPhoto(pickedUri: string): LocalPhoto {
  return { key: randomUUID(), pickedUri };
}

export function isLocalPhoto(photo: DraftPhoto): photo is LocalPhoto {
  return 'key' in photo;
}
