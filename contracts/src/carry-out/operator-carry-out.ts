import { z } from 'zod';
import { statusChangeSchema } from '../common/status-history.ts';
import { extraChargeSchema } from './booking-changes.ts';
import { carryOutSchema } from './carry-out.ts';
import { CLAIM_STATUSES, CLAIM_TYPES, claimWithPhotosSchema } from './carry-out-claims.ts';
import { CARRY_OUT_STATUSES, MAX_QUOTE_KRW } from './carry-out-rules.ts';
import { createIntegerSchema, idSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { photoSchema } from '../common/photos.ts';

/** `overdue` selects the bookings whose date has passed. */
export const CARRY_OUT_STATUS_FILTERS = ['overdue', ...CARRY_OUT_STATUSES] as const;
export type CarryOutStatusFilter = (typeof CARRY_OUT_STATUS_FILTERS)[number];

export const operatorCarryOutQuerySchema = pageQuerySchema.extend({
  status: z.enum(CARRY_OUT_STATUS_FILTERS).optional(),
});
export type OperatorCarryOutQuery = z.infer<typeof operatorCarryOutQuerySchema>;

export const operatorCarryOutSchema = carryOutSchema.extend({
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  partnerId: idSchema.nullable(),
  businessName: z.string().nullable(),
  photos: z.array(photoSchema),
  completionPhotos: z.array(photoSchema),
  extraCharges: z.array(extraChargeSchema),
  isOverdue: z.boolean(),
});
export type OperatorCarryOut = z.infer<typeof operatorCarryOutSchema>;

export const operatorCarryOutDetailSchema = operatorCarryOutSchema.extend({
  history: z.array(statusChangeSchema),
});
export type OperatorCarryOutDetail = z.infer<typeof operatorCarryOutDetailSchema>;

export const operatorClaimQuerySchema = pageQuerySchema.extend({
  type: z.enum(CLAIM_TYPES).optional(),
  status: z.enum(CLAIM_STATUSES).optional(),
});
export type OperatorClaimQuery = z.infer<typeof operatorClaimQuerySchema>;

export const operatorClaimSchema = claimWithPhotosSchema.extend({
  request: operatorCarryOutSchema,
  /** The approval was a mistake, and the company has returned `refundKrw` to the partner. */
  isCompensated: z.boolean(),
});
export type OperatorClaim = z.infer<typeof operatorClaimSchema>;

export const operatorClaimDetailSchema = operatorClaimSchema.extend({
  history: z.array(statusChangeSchema),
});
export type OperatorClaimDetail = z.infer<typeof operatorClaimDetailSchema>;

export const approveClaimRequestSchema = z.object({
  /** For a dispute; defaults to all that is not yet refunded. A price claim always refunds the difference. */
  refundKrw: createIntegerSchema({ min: 1, max: MAX_QUOTE_KRW }).optional(),
});
export type ApproveClaimRequest = z.infer<typeof approveClaimRequestSchema>;
