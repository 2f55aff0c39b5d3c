import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const PHOTO_LONG_EDGE_PX = 1600;

/** `url` and `thumbnailUrl` are signed paths on the API's origin. */
export const photoSchema = z.object({
  id: idSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
});
export type Photo = z.infer<typeof photoSchema>;

export const uploadedPhotoSchema = photoSchema.extend({
  ownerId: idSchema,
  createdAt: instantSchema,
});
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
