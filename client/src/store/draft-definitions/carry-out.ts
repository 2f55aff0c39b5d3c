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
  }),
};

export const QUOTE_DRAFT = {
  name: 'quote',
  schema: z.object({ priceKrw: z.string(), note: z.string() }),
};

export const ASSIGNMENT_COMPLETION_DRAFT = {
  name: 'job_completion',
  schema: z.object({ photos: draftPhotosSchema }),
};

export const DISPUTE_DRAFT = {
  name: 'dispute',
  schema: z.object({ reason: z.string(), photos: draftPhotosSchema }),
};

export const PRICE_CLAIM_DRAFT = {
  name: 'price_claim',
  schema: z.object({
    lowerPriceKrw: z.string(),
    reason: z.string(),
    photos: draftPhotosSchema,
  }),
};
