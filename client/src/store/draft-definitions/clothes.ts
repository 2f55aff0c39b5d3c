import { timeWindowSchema } from '@holgabun/contracts/partners/time-windows';
import { z } from 'zod';
import { draftPhotosSchema } from '../draft-photos';

export const CLOTHES_PICKUP_DRAFT = {
  name: 'clothes_pickup',
  schema: z.object({
    bags: z.number(),
    estKg: z.string(),
    addressId: z.string(),
    pickupDate: z.string(),
    pickupWindow: timeWindowSchema.nullable(),
  }),
  migrations: [(values: Record<string, unknown>) => ({ ...values, pickupWindow: null })],
};

export const WEIGHING_DRAFT = {
  name: 'weighing',
  schema: z.object({ actualKg: z.string(), photos: draftPhotosSchema }),
};
