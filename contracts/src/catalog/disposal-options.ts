import { z } from 'zod';
import { CONSTRUCTION_WASTE_TYPES } from '../construction/construction-rules.ts';
import { DONATION_KINDS } from '../donations/donation-rules.ts';
import { feeItemSchema } from './fees.ts';
import { districtCodeSchema, idSchema } from '../common/fields.ts';
import { SALE_CATEGORIES } from '../sales/sale-rules.ts';

/** The national e-waste service, which collects appliances free. */
export const E_WASTE_PHONE = '1599-0903';

export const disposalOptionsQuerySchema = z.object({ addressId: idSchema.optional() });
export type DisposalOptionsQuery = z.infer<typeof disposalOptionsQuerySchema>;

/** The median of completed jobs. */
const typicalPriceSchema = z.object({ medianKrw: z.int(), jobCount: z.int() });
export type TypicalPrice = z.infer<typeof typicalPriceSchema>;

const stickerOptionSchema = z.object({
  type: z.literal('sticker'),
  feeStatus: z.enum(['listed', 'item_unlisted', 'table_missing', 'address_missing']),
  /** The district's rows for the item, cheapest first and surcharges last. Empty unless `feeStatus` is `listed`. */
  feeItems: z.array(feeItemSchema),
  /** Its variants and parts, and every other row that the district files under its name. */
  relatedFeeItems: z.array(feeItemSchema),
  /** The district lists more than one fee for the same size. */
  hasSeveralFees: z.boolean(),
});
export type StickerOption = z.infer<typeof stickerOptionSchema>;

const disposalOptionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('sale'),
    saleCategory: z.enum(SALE_CATEGORIES),
    /** An approved purchasing partner covers the district. Null without an address. */
    hasPartner: z.boolean().nullable(),
    typicalPrice: typicalPriceSchema.nullable(),
  }),
  z.object({ type: z.literal('clothes_sale'), ratePerKg: z.int() }),
  z.object({ type: z.literal('share') }),
  z.object({ type: z.literal('donation'), kind: z.enum(DONATION_KINDS) }),
  z.object({ type: z.literal('e_waste'), minItemCount: z.int() }),
  stickerOptionSchema,
  z.object({ type: z.literal('carry_out'), typicalPrice: typicalPriceSchema.nullable() }),
  z.object({
    type: z.literal('construction_report'),
    wasteType: z.enum(CONSTRUCTION_WASTE_TYPES).optional(),
  }),
]);
export type DisposalOption = z.infer<typeof disposalOptionSchema>;

export const disposalOptionsSchema = z.object({
  districtCode: districtCodeSchema.nullable(),
  /** Options that pay come first, then free ones, then those that cost. */
  options: z.array(disposalOptionSchema),
});
export type DisposalOptions = z.infer<typeof disposalOptionsSchema>;
