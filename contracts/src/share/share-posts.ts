import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  photoIdsSchema,
  searchQuerySchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { photoSchema } from '../common/photos.ts';
import {
  FEED_RADII_KM,
  MAX_POST_DESCRIPTION_LENGTH,
  MAX_POST_TITLE_LENGTH,
  SHARE_POST_STATUSES,
} from './share-rules.ts';
import { statusChangeSchema } from '../common/status-history.ts';

const sharePostFieldsSchema = z.object({
  title: createTextSchema({ min: 1, max: MAX_POST_TITLE_LENGTH }),
  description: createTextSchema({ min: 0, max: MAX_POST_DESCRIPTION_LENGTH }),
  photoIds: photoIdsSchema,
  addressId: idSchema,
  availableUntil: instantSchema,
});

export const createSharePostRequestSchema = sharePostFieldsSchema.extend({
  description: sharePostFieldsSchema.shape.description.default(''),
  photoIds: photoIdsSchema.default([]),
});
export type CreateSharePostRequest = z.infer<typeof createSharePostRequestSchema>;

export const updateSharePostRequestSchema = sharePostFieldsSchema.partial();
export type UpdateSharePostRequest = z.infer<typeof updateSharePostRequestSchema>;

/** `lat` and `lng` must lie in or around Korea. `q` filters by title. */
export const feedQuerySchema = pageQuerySchema.extend({
  lat: z.coerce.number().min(30).max(45),
  lng: z.coerce.number().min(120).max(135),
  radius: z.coerce.number().pipe(z.literal(FEED_RADII_KM)),
  q: searchQuerySchema.default(''),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

/** What anyone may see. `lat` and `lng` are the center of a grid cell of about 300 m. */
export const sharePostSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  description: z.string(),
  photoIds: z.array(idSchema),
  coverPhoto: photoSchema.nullable(),
  lat: z.number(),
  lng: z.number(),
  neighborhood: z.string(),
  availableUntil: instantSchema,
  status: z.enum(SHARE_POST_STATUSES),
  pendingRequestCount: z.int(),
  createdAt: instantSchema,
});
export type SharePost = z.infer<typeof sharePostSchema>;

export const feedPostSchema = sharePostSchema.extend({
  /** From the search center to the snapped point, rounded to 100 m. */
  distanceMeters: z.int(),
});
export type FeedPost = z.infer<typeof feedPostSchema>;

export const sharePostDetailSchema = sharePostSchema.extend({
  ownerName: z.string().nullable(),
  photos: z.array(photoSchema),
  /** Only for the owner. */
  addressId: idSchema.nullable(),
  /** Only for the owner and the accepted picker. */
  address: addressSnapshotSchema.nullable(),
  /** For the owner, the accepted request. For anyone else, their own unless it was declined. */
  pickupRequestId: idSchema.nullable(),
  /** Only for the owner. */
  history: z.array(statusChangeSchema),
});
export type SharePostDetail = z.infer<typeof sharePostDetailSchema>;
