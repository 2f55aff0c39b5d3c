import { DONATION_KINDS } from '@holgabun/contracts/donations/donation-rules';
import { z } from 'zod';

export const DONATION_DRAFT = {
  name: 'donation',
  schema: z.object({
    kind: z.enum(DONATION_KINDS),
    boxes: z.number(),
    addressId: z.string(),
    pickupDate: z.string(),
  }),
};
