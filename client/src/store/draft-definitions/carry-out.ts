import { timeWindowSchema } from '@holgabun/contracts/partners/time-windows';
import { z } from 'zod';
import { draftPhotosSchema } from '../draft-photos';

export const CARRY_OUT_DRAFT = {
  name: 'carry_out',
  schema: z.object({
    items: z.string(),
    photos: draftPhotosSchema,
    addressId: z.string(),
    isBasement: z.boolean(),
    floor: z.string(),
    hasLift: z.boolean(),
    date: z.string(),
    timeWindow: timeWindowSchema.nullable(),
    needsDismantling: z.boolean(),
    needsLadderTruck: z.boolean(),
  }),
  migrations: [
    (values: object) => ({
      ...values,
      timeWindow: null,
      needsDismantling: false,
      needsLadderTruck: false,
    }),
  ],
};

export const CARRY_OUT_EDIT_DRAFT = { name: 'carry_out_edit', schema: CARRY_OUT_DRAFT.schema };

export const QUOTE_DRAFT = {
  name: 'quote',
  schema: z.object({
    priceKrw: z.string(),
    note: z.string(),
    arrivalWindow: timeWindowSchema.nullable(),
  }),
  migrations: [(values: object) => ({ ...values, arrivalWindow: null })],
};

export const EXTRA_CHARGE_DRAFT = {
  name: 'extra_charge',
  schema: z.object({ amountKrw: z.string(), reason: z.string(), photos: draftPhotosSchema }),
};

export const ASSIGNMENT_COMPLETION_DRAFT = {
  name: 'job_completion',
  schema: z.object({ photos: draftPhotosSchema }),
};

export const DISPUTE_DRAFT = {
  name: 'dispute',
  schema: z.object({ reason: z.string(), photos: draftPhotosSchema }),
};

export const DISPUTE_RESPONSE_DRAFT = { name: 'dispute_response', schema: DISPUTE_DRAFT.schema };

export const PRICE_CLAIM_DRAFT = {
  name: 'price_claim',
  schema: z.object({
    lowerPriceKrw: z.string(),
    reason: z.string(),
    photos: draftPhotosSchema,
  }),
};
