import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { activityItemSchema } from '../aggregation/activity.ts';
import { paymentSchema } from '../billing/payments.ts';
import { createCarryOutRequestSchema } from '../carry-out/carry-out.ts';
import { errorResponseSchema } from '../common/errors.ts';
import { calendarDateSchema, idSchema, instantSchema, photoIdsSchema } from '../common/fields.ts';
import { photoSchema } from '../common/photos.ts';
import { MAX_ORDER_LINE_COUNT } from '../orders/order-rules.ts';
import {
  createOrderRequestSchema,
  orderLineRequestSchema,
  orderSchema,
  pricedItemSchema,
} from '../orders/orders.ts';
import {
  MAX_PLAN_ITEM_COUNT,
  PLAN_ITEM_STATUSES,
  PLAN_OPTION_TYPES,
  PLAN_STATUSES,
} from './plan-rules.ts';

const stickerLineRequestSchema = orderLineRequestSchema.omit({ photoIds: true });
export type StickerLineRequest = z.infer<typeof stickerLineRequestSchema>;

const planItemRequestSchema = z.object({
  dictionaryEntryId: idSchema,
  /** `carry_out` is stored as `sticker`, because a partner only carries the item outside. */
  optionType: z.enum([...PLAN_OPTION_TYPES, 'carry_out']),
  /** Bags for a clothes sale, boxes for a donation, and otherwise pieces. */
  qty: orderLineRequestSchema.shape.qty,
  photoIds: photoIdsSchema.default([]),
  /** The sticker for each piece, refunded if the item finds a taker. Ignored for `e_waste`. */
  feeItemId: idSchema.nullish(),
  /** Replaces `feeItemId` where the fee is a rate or has parts. An empty list buys no sticker. */
  stickerLines: z.array(stickerLineRequestSchema).max(MAX_ORDER_LINE_COUNT).optional(),
});
export type PlanItemRequest = z.infer<typeof planItemRequestSchema>;

export const carryOutAccessSchema = createCarryOutRequestSchema.pick({
  floor: true,
  hasLift: true,
});
export type CarryOutAccess = z.infer<typeof carryOutAccessSchema>;

export const createPlanRequestSchema = createOrderRequestSchema
  .pick({ addressId: true, putOutLocation: true, expectedTotalKrw: true })
  .extend({
    deadlineDate: calendarDateSchema,
    items: z.array(planItemRequestSchema).min(1).max(MAX_PLAN_ITEM_COUNT),
    /** An unsold listing becomes a free post. */
    isSharingUnsold: z.boolean().default(true),
    /** Requests carry-out quotes for what is left on the put-out date. */
    carryOut: carryOutAccessSchema.optional(),
  });
export type CreatePlanRequest = z.infer<typeof createPlanRequestSchema>;

export const moveDeadlineRequestSchema = z.object({ deadlineDate: calendarDateSchema });
export type MoveDeadlineRequest = z.infer<typeof moveDeadlineRequestSchema>;

export const checkOffRequestSchema = z.object({ itemId: idSchema, isCheckedOff: z.boolean() });
export type CheckOffRequest = z.infer<typeof checkOffRequestSchema>;

export const offerLineRequestSchema = z.object({ orderId: idSchema, lineId: idSchema });
export type OfferLineRequest = z.infer<typeof offerLineRequestSchema>;

export const PLAN_RECORD_TYPES = [
  'order',
  'share_post',
  'sale_listing',
  'clothes_pickup',
  'donation',
  'carry_out',
] as const;
export type PlanRecordType = (typeof PLAN_RECORD_TYPES)[number];

/** A record of the plan, as Activity would show it. */
const planRecordSchema = activityItemSchema
  .pick({
    id: true,
    status: true,
    isActive: true,
    pendingAction: true,
    date: true,
    amountKrw: true,
    deadlineAt: true,
  })
  .extend({ recordType: z.enum(PLAN_RECORD_TYPES) });
export type PlanRecord = z.infer<typeof planRecordSchema>;

const stickerLineSchema = pricedItemSchema.extend({ id: idSchema });
export type StickerLine = z.infer<typeof stickerLineSchema>;

const planItemSchema = z.object({
  id: idSchema,
  /** Null for an item that came from a line of the order. */
  dictionaryEntryId: idSchema.nullable(),
  name: z.string(),
  englishName: z.string().nullable(),
  optionType: z.enum(PLAN_OPTION_TYPES),
  qty: z.int(),
  photoIds: z.array(idSchema),
  photos: z.array(photoSchema),
  status: z.enum(PLAN_ITEM_STATUSES),
  /** The item's latest post, listing or pickup. Null until the plan has started. */
  recordId: idSchema.nullable(),
  record: planRecordSchema.nullable(),
  feeItemId: idSchema.nullable(),
  /** The order lines that were bought for the item, also after their refund. */
  stickerLines: z.array(stickerLineSchema),
  /** `stickerLines` are in the order, and not refunded. */
  hasSticker: z.boolean(),
  /** The fee that the plan refunded when the item was gone. */
  refundKrw: z.int().nullable(),
  /** The e-waste service collects the item if nobody else does. */
  hasFreePickup: z.boolean(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

const planTotalsSchema = z.object({
  /** The order's charges. */
  paidKrw: z.int(),
  /** The order's refunds that the gateway has confirmed. */
  refundedKrw: z.int(),
  /** The fees of the items that can still find a taker. */
  refundableKrw: z.int(),
  /** The sum of the items' `refundKrw`. */
  savedKrw: z.int(),
  /** What partners owe or have paid for collected goods and clothes. */
  earnedKrw: z.int(),
});
export type PlanTotals = z.infer<typeof planTotalsSchema>;

export const disposalPlanSchema = z.object({
  id: idSchema,
  addressId: idSchema,
  address: addressSnapshotSchema,
  deadlineDate: calendarDateSchema,
  status: z.enum(PLAN_STATUSES),
  isSharingUnsold: z.boolean(),
  items: z.array(planItemSchema),
  /** The `orderRef` to pay. Null for a plan without stickers, which starts at once. */
  orderId: idSchema.nullable(),
  /** The order's total, or 0. */
  totalKrw: z.int(),
  order: orderSchema.nullable(),
  pendingPayment: paymentSchema.nullable(),
  /** Null without an order, and after its cancellation. */
  putOutDate: calendarDateSchema.nullable(),
  offersEndAt: instantSchema,
  carryOut: planRecordSchema.nullable(),
  /** Why the plan's missing records cannot be created. Every read of the plan tries again. */
  recordError: errorResponseSchema.pick({ code: true, params: true }).nullable(),
  totals: planTotalsSchema,
  createdAt: instantSchema,
});
export type DisposalPlan = z.infer<typeof disposalPlanSchema>;

export const recordPlanSchema = z.object({ plan: disposalPlanSchema.nullable() });
export type RecordPlan = z.infer<typeof recordPlanSchema>;
