import { SALE_CATEGORIES } from '@holgabun/contracts/sales/sale-rules';
import { createSaleListingRequestSchema } from '@holgabun/contracts/sales/sales';
import type { z } from 'zod';
import { type DraftForm, useDraftForm } from '../../hooks/use-draft-form';
import type { ZodForm } from '../../hooks/use-zod-form';
import { SALE_LISTING_DRAFT } from '../../store/draft-definitions/sales';
import { requiredDraftPhotosSchema } from '../../store/draft-photos';

const schema = createSaleListingRequestSchema
  .omit({ photoIds: true })
  .extend({ photos: requiredDraftPhotosSchema });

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
    draft: SALE_LISTING_DRAFT,
    schema,
    defaultValues: { brand: '', ageYears: '', description: '', photos: [], addressId: '' },
    applyPrefill: ({ saleCategory, itemName, description, photos, addressId }) => ({
      category: SALE_CATEGORIES.find((category) => category === saleCategory),
      // A listing has no name, and a category such as `other_appliance` does not identify the item.
      description: description ?? itemName,
      photos,
      addressId,
    }),
  });
}
