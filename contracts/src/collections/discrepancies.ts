import { z } from 'zod';
import {
  districtCodeSchema,
  idSchema,
  instantSchema,
  reasonRequestSchema,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import type { StatusTransitions } from '../common/status-history.ts';
import { pricedItemSchema } from '../orders/orders.ts';

export const DISCREPANCY_DECISIONS = [
  // The company pays the district the refunded fee.
  'compensated',
  // The district waives the fee.
  'waived',
  // The result was a mistake, and nothing was collected.
  'dismissed',
] as const;

export const DISCREPANCY_STATUSES = ['open', ...DISCREPANCY_DECISIONS] as const;
export type DiscrepancyStatus = (typeof DISCREPANCY_STATUSES)[number];

export const DISCREPANCY_STATUS_TRANSITIONS: StatusTransitions<DiscrepancyStatus> = {
  open: DISCREPANCY_DECISIONS,
  compensated: ['waived', 'dismissed'],
  waived: ['compensated', 'dismissed'],
  dismissed: ['compensated', 'waived'],
};

/** Items that a crew collected although their fee was refunded. */
export const discrepancySchema = z.object({
  id: idSchema,
  orderId: idSchema,
  reservationNo: z.string(),
  districtCode: districtCodeSchema,
  items: z.array(pricedItemSchema.extend({ lineId: idSchema })),
  amountKrw: z.int(),
  collectedAt: instantSchema,
  status: z.enum(DISCREPANCY_STATUSES),
  decisionReason: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Discrepancy = z.infer<typeof discrepancySchema>;
export type RefundedItem = Discrepancy['items'][number];

export const discrepancyQuerySchema = pageQuerySchema.extend({
  status: z.enum(DISCREPANCY_STATUSES).optional(),
});
export type DiscrepancyQuery = z.infer<typeof discrepancyQuerySchema>;

export const decideDiscrepancyRequestSchema = reasonRequestSchema.extend({
  status: z.enum(DISCREPANCY_DECISIONS),
  /** `open` by default. A correction names the decision that it replaces. */
  expectedStatus: z.enum(DISCREPANCY_STATUSES).optional(),
});
export type DecideDiscrepancyRequest = z.infer<typeof decideDiscrepancyRequestSchema>;
