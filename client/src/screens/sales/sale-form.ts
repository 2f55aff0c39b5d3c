import { SALE_CATEGORIES, SALE_CONDITIONS } from '@holgabun/contracts/sale-rules';
import { createSaleListingRequestSchema } from '@holgabun/contracts/sales';
import { z } from 'zod';
import { type DraftForm, useDraftForm } from '../../hooks/use-draft-form';
import type { ZodForm } from '../../hooks/use-zod-form';
import { draftPhotosSchema, requiredDraftPhotosSchema } from '../../store/draft-photos';

const schema = createSaleListingRequestSchema
  .omit({ photoIds: true })
  .extend({ photos: requiredDraftPhotosSchema });

const draftSchema = z.object({
  category: z.enum(SALE_CATEGORIES).optional(),
  brand: z.string(),
  ageYears: z.string(),
  condition: z.enum(SALE_CONDITIONS).optional(),
  description: z.string(),
  photos: draftPhotosSchema,
  addressId: z.string(),
});

type SaleFormInput = z.input<typeof schema>;
type SaleFormOutput = z.output<typeof schema>;
export type SaleForm = ZodForm<SaleFormInput, SaleFormOutput>;

export const SALE_STEP_FIELDS: (keyof SaleFormInput)[][] = [
  ['category', 'brand', 'ageYears'],
  ['photos', 'condition', 'description'],
  ['addressId'],
];

export function useSaleForm(): DraftForm<SaleFormInput, SaleFormOutput> {
  return useDraftForm({
    name: 'sale_listing',
    version: 1,
    draftSchema,
    schema,
    defaultValues: { brand: '', ageYears: '', description: '', photos: [], addressId: '' },
    applyPrefill: ({ saleCategory, description, photos, addressId }) => ({
      category: SALE_CATEGORIES.find((category) => category === saleCategory),
      description,
      photos,
      addressId,
    }),
  });
}
