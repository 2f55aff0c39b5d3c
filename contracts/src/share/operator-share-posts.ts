import { z } from 'zod';
import { idSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { pickupRequestSchema } from './pickup-requests.ts';
import { sharePostDetailSchema, sharePostSchema } from './share-posts.ts';
import { SHARE_POST_STATUSES } from './share-rules.ts';

const { ownerName, photos, history } = sharePostDetailSchema.shape;

export const operatorSharePostQuerySchema = pageQuerySchema.extend({
  status: z.enum(SHARE_POST_STATUSES).optional(),
  userId: idSchema.optional(),
});
export type OperatorSharePostQuery = z.infer<typeof operatorSharePostQuerySchema>;

export const operatorSharePostSchema = sharePostSchema.extend({ ownerName });
export type OperatorSharePost = z.infer<typeof operatorSharePostSchema>;

const operatorPickupRequestSchema = pickupRequestSchema.pick({
  id: true,
  pickerId: true,
  pickerName: true,
  status: true,
  declineReason: true,
  createdAt: true,
});
export type OperatorPickupRequest = z.infer<typeof operatorPickupRequestSchema>;

/** Operators see the neighborhood of a post, never its address. */
export const operatorSharePostDetailSchema = operatorSharePostSchema.extend({
  photos,
  history,
  requests: z.array(operatorPickupRequestSchema),
});
export type OperatorSharePostDetail = z.infer<typeof operatorSharePostDetailSchema>;
