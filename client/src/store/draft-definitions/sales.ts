import { SALE_CATEGORIES, SALE_CONDITIONS } from '@holgabun/contracts/sales/sale-rules';
import { z } from 'zod';
import { draftPhotosSchema } from '../draft-photos';

export const SALE_LISTING_DRAFT = {
  name: 'sale_listing',
  schema: z.object({
    category: z.enum(SALE_CATEGORIES).optional(),
    brand: z.string(),
    ageYears: z.string(),
    condition: z.enum(SALE_CONDITIONS).optional(),
    description: z.string(),
    photos: draftPhotosSchema,
    addressId: z.string(),
  }),
};
