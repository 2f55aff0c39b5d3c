import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { paymentSchema, transactionSchema } from '../billing/payments.ts';
import { lineMeasurementSchema } from '../catalog/fee-lines.ts';
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_REASON_LENGTH,
  photoIdsSchema,
} from '../common/fields.ts';
import {
  canAmendOrder,
  MAX_LINE_QTY,
  MAX_ORDER_LINE_COUNT,
  MAX_PUT_OUT_LOCATION_LENGTH,
  MIN_LINE_QTY,
  ORDER_STATUSES,
} from './order-rules.ts';
import { photoSchema } from '../common/photos.ts';
import { statusChangeSchema } from '../common/status-history.ts';

/** Stored in Korean, because the district's crew reads the location. Any other text is allowed. */
export const PUT_OUT_LOCATION_PRESETS = {
  frontDoor: '집 앞',
  recyclingArea: '분리수거장',
} as const;

export const COLLECTION_FAILURE_REASONS = [
  'not_found',
  'wrong_size',
  'not_accepted',
  'other',
] as const;
export type CollectionFailureReason = (typeof COLLECTION_FAILURE_REASONS)[number];

export const collectionFailureSchema = z.object({
  reason: z.enum(COLLECTION_FAILURE_REASONS),
  note: createTextSchema({ min: 0, max: MAX_REASON_LENGTH }).default(''),
});

const recordedFailureSchema = collectionFailureSchema.extend({
  /** The crew's photos. */
  photoIds: z.array(idSchema).optional(),
});
export type CollectionFailure = z.infer<typeof recordedFailureSchema>;

export const missedCollectionRequestSchema = z.object({
  note: createTextSchema({ min: 0, max: MAX_REASON_LENGTH }).default(''),
  photoIds: photoIdsSchema.default([]),
});
export type MissedCollectionRequest = z.infer<typeof missedCollectionRequestSchema>;

export const OVERDUE_ANSWERS = ['still_here', 'taken'] as const;

export const overdueReportSchema = z.object({
  answer: z.enum(OVERDUE_ANSWERS),
  note: z.string(),
  photoIds: z.array(idSchema),
  reportedAt: instantSchema,
});
export type OverdueReport = z.infer<typeof overdueReportSchema>;

export const orderLineRequestSchema = z.object({
  feeItemId: idSchema,
  qty: createIntegerSchema({ min: MIN_LINE_QTY, max: MAX_LINE_QTY }),
  measurement: lineMeasurementSchema.nullish(),
  photoIds: photoIdsSchema.default([]),
});
export type OrderLineRequest = z.infer<typeof orderLineRequestSchema>;

/** The form requires a location. A request may leave it out or empty, which means the front door. */
export const putOutLocationSchema = createTextSchema({ min: 1, max: MAX_PUT_OUT_LOCATION_LENGTH });

export const createOrderRequestSchema = z.object({
  addressId: idSchema,
  items: z.array(orderLineRequestSchema).min(1).max(MAX_ORDER_LINE_COUNT),
  putOutDate: calendarDateSchema,
  putOutLocation: createTextSchema({ min: 0, max: MAX_PUT_OUT_LOCATION_LENGTH })
    .overwrite((text) => text || PUT_OUT_LOCATION_PRESETS.frontDoor)
    .default(PUT_OUT_LOCATION_PRESETS.frontDoor),
  /** The total on the review screen. The order is refused when the current fees give another. */
  expectedTotalKrw: z.int().nonnegative().optional(),
});
export type CreateOrderRequest = z.infer<typeof createOrderRequestSchema>;

export const rescheduleOrderRequestSchema = z.object({ putOutDate: calendarDateSchema });
export type RescheduleOrderRequest = z.infer<typeof rescheduleOrderRequestSchema>;

/** A snapshot of the fee item at the time of its purchase. */
export const pricedItemSchema = z.object({
  feeItemId: idSchema,
  category: z.string(),
  itemName: z.string(),
  /** The dictionary's English name for the item at the time of the order. */
  englishName: z.string().nullish(),
  sizeLabel: z.string(),
  feeKrw: z.int(),
  qty: z.int(),
  measurement: lineMeasurementSchema.nullish(),
});
export type PricedItem = z.infer<typeof pricedItemSchema>;

export const orderLineSchema = pricedItemSchema.extend({
  id: idSchema,
  photoIds: z.array(idSchema),
  collectedAt: instantSchema.nullable(),
  /** The last failed collection, until the order is moved to a new date or the line is collected. */
  collectionFailure: recordedFailureSchema.nullable(),
  /** What the crew found in place of this line, after a `wrong_size` failure. */
  sizeCorrection: pricedItemSchema.nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** `qty` is the quantity after the change: 0 for a removed line. A new line has `previousQty` 0. */
const lineChangeSchema = pricedItemSchema.extend({ previousQty: z.int() });
export type LineChange = z.infer<typeof lineChangeSchema>;

export const orderAmendmentSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  amountDueKrw: z.int(),
  refundKrw: z.int(),
  lineChanges: z.array(lineChangeSchema),
  /** Null when the date does not change. */
  putOutDate: calendarDateSchema.nullable(),
  /** Null when the location does not change. */
  putOutLocation: z.string().nullable(),
  /** When an unpaid increase lapses. */
  paymentDueAt: instantSchema.nullable(),
  appliedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type OrderAmendment = z.infer<typeof orderAmendmentSchema>;

export const orderSchema = z.object({
  id: idSchema,
  userId: idSchema,
  addressId: idSchema,
  address: addressSnapshotSchema,
  reservationNo: z.string().nullable(),
  items: z.array(orderLineSchema),
  totalKrw: z.int(),
  putOutDate: calendarDateSchema,
  /** The date by which the district's calendar promised collection when `putOutDate` was set. */
  expectedCollectionDate: calendarDateSchema,
  putOutLocation: z.string(),
  status: z.enum(ORDER_STATUSES),
  /** The first payment. Each paid amendment adds another. */
  paymentId: idSchema.nullable(),
  /** When an unpaid order is deleted. */
  paymentDueAt: instantSchema.nullable(),
  /** The `collectionFailure` of the first line that has one. */
  collectionFailure: recordedFailureSchema.nullable(),
  /** The resident's answer after `expectedCollectionDate`, until the next result or date. */
  overdueReport: overdueReportSchema.nullable(),
  /** Increases with each change to the lines, the date or the location of an open order. */
  revision: z.int(),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const orderDetailSchema = orderSchema.extend({
  history: z.array(statusChangeSchema),
  photos: z.array(photoSchema),
  /** The applied amendments, one for each `amended` row of `history` and in the same order. */
  amendments: z.array(orderAmendmentSchema),
  /** An increase that can still be paid. */
  pendingAmendment: orderAmendmentSchema.nullable(),
  /** The latest payment of the order or of an amendment that has no result yet. */
  pendingPayment: paymentSchema.nullable(),
  transactions: z.array(transactionSchema),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

/** Once a line is collected, the date can move only for another line that failed. */
export function canRescheduleOrder({
  status,
  collectionFailure,
  items,
}: Pick<Order, 'status' | 'collectionFailure' | 'items'>): boolean {
  return (
    canAmendOrder({ status }) &&
    (collectionFailure !== null || items.every((line) => !line.collectedAt))
  );
}

/** True after `expectedCollectionDate` while a line has no result. */
export function isOrderOverdue(
  {
    status,
    expectedCollectionDate,
    items,
  }: Pick<Order, 'status' | 'expectedCollectionDate' | 'items'>,
  today: string,
): boolean {
  return (
    status === 'scheduled' &&
    expectedCollectionDate < today &&
    items.some((line) => !line.collectedAt && !line.collectionFailure)
  );
}

/** An order that failed, or whose date is still ahead, needs a result of its own. */
export function canCollectInBulk(
  {
    status,
    collectionFailure,
    putOutDate,
  }: Pick<Order, 'status' | 'collectionFailure' | 'putOutDate'>,
  today: string,
): boolean {
  return status === 'scheduled' && collectionFailure === null && putOutDate <= today;
}
