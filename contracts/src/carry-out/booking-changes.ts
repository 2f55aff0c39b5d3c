import { z } from 'zod';
import {
  calendarDateSchema,
  createIntegerSchema,
  idSchema,
  instantSchema,
  photoIdsSchema,
  reasonSchema,
} from '../common/fields.ts';
import { photoSchema } from '../common/photos.ts';
import type { StatusTransitions } from '../common/status-history.ts';
import { timeWindowSchema } from '../partners/time-windows.ts';
import { MAX_QUOTE_KRW } from './carry-out-rules.ts';

const MIN_EXTRA_CHARGE_KRW = 1000;
/** For one booking, in any status. */
export const MAX_EXTRA_CHARGE_COUNT = 5;

const bookingPartySchema = z.enum(['resident', 'partner']);
export type BookingParty = z.infer<typeof bookingPartySchema>;

export const visitTimeSchema = z.object({ date: calendarDateSchema, timeWindow: timeWindowSchema });
export type VisitTime = z.infer<typeof visitTimeSchema>;

/** The booked date holds until the other party accepts. A proposal lapses when its window ends. */
export const dateProposalSchema = visitTimeSchema.extend({ proposedBy: bookingPartySchema });
export type DateProposal = z.infer<typeof dateProposalSchema>;

const EXTRA_CHARGE_STATUSES = ['pending', 'paid', 'declined', 'withdrawn'] as const;
export type ExtraChargeStatus = (typeof EXTRA_CHARGE_STATUSES)[number];

export const EXTRA_CHARGE_STATUS_TRANSITIONS: StatusTransitions<ExtraChargeStatus> = {
  pending: ['paid', 'declined', 'withdrawn'],
  paid: [],
  declined: [],
  withdrawn: [],
};

export const createExtraChargeRequestSchema = z.object({
  amountKrw: createIntegerSchema({ min: MIN_EXTRA_CHARGE_KRW, max: MAX_QUOTE_KRW }),
  reason: reasonSchema,
  photoIds: photoIdsSchema.min(1),
});
export type CreateExtraChargeRequest = z.infer<typeof createExtraChargeRequestSchema>;

/** The resident approves it by `POST /payments` with its `id` as `orderRef`. */
export const extraChargeSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  amountKrw: z.int(),
  reason: z.string(),
  photos: z.array(photoSchema),
  status: z.enum(EXTRA_CHARGE_STATUSES),
  createdAt: instantSchema,
});
export type ExtraCharge = z.infer<typeof extraChargeSchema>;
