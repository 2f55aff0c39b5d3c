import { z } from 'zod';
import { knownDistrictCodeSchema } from '../addresses/districts.ts';
import {
  createIntegerSchema,
  createTextSchema,
  districtCodeSchema,
  expectedFieldsSchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
} from '../common/fields.ts';
import { sizeFieldsSchema } from './fee-sizes/size-fields.ts';

export const MAX_FEE_KRW = 1_000_000;
const MAX_FEE_CATEGORY_LENGTH = 50;
const MAX_FEE_LABEL_LENGTH = 200;

/** The rules of one fee row, whether an operator types it or a file holds it. */
export const feeItemFieldsSchema = z.object({
  category: createTextSchema({ min: 1, max: MAX_FEE_CATEGORY_LENGTH }),
  itemName: createTextSchema({ min: 1, max: MAX_FEE_LABEL_LENGTH }),
  sizeLabel: createTextSchema({ min: 0, max: MAX_FEE_LABEL_LENGTH }),
  feeKrw: createIntegerSchema({ min: 0, max: MAX_FEE_KRW }),
});
export type FeeItemFields = z.infer<typeof feeItemFieldsSchema>;

export const createFeeItemRequestSchema = feeItemFieldsSchema.extend({
  districtCode: knownDistrictCodeSchema,
});
export type CreateFeeItemRequest = z.infer<typeof createFeeItemRequestSchema>;

export const updateFeeItemRequestSchema = feeItemFieldsSchema.partial().extend({
  expectedFields: expectedFieldsSchema,
});
export type UpdateFeeItemRequest = z.infer<typeof updateFeeItemRequestSchema>;

export const feeItemQuerySchema = z.object({ districtCode: districtCodeSchema });
export type FeeItemQuery = z.infer<typeof feeItemQuerySchema>;

export const feeSearchQuerySchema = feeItemQuerySchema.extend({ q: searchQuerySchema });
export type FeeSearchQuery = z.infer<typeof feeSearchQuerySchema>;

export const feeSearchResultSchema = z.object({
  /** The best match is first. */
  feeItemIds: z.array(idSchema),
  /** The national e-waste service collects the item free, whether or not the table lists it. */
  isAppliance: z.boolean(),
});
export type FeeSearchResult = z.infer<typeof feeSearchResultSchema>;

/** A row as the district publishes it. */
export const feeRowSchema = z.object({
  id: idSchema,
  districtCode: districtCodeSchema,
  category: z.string(),
  itemName: z.string(),
  /** Empty when the district gives no size. */
  sizeLabel: z.string(),
  feeKrw: z.int(),
  /** A fee that no district published. The app labels it, and an import replaces it. */
  isSample: z.boolean(),
});
export type FeeRow = z.infer<typeof feeRowSchema>;

/** A row with its parsed size and what the dictionary knows about its item. */
export const feeItemSchema = feeRowSchema.extend({
  ...sizeFieldsSchema.shape,
  /** The district lists another fee for the same item and size. */
  hasSeveralFees: z.boolean(),
  englishName: z.string().nullable(),
  aliases: z.array(z.string()),
  /** The national e-waste service collects the item free. */
  isAppliance: z.boolean(),
});
export type FeeItem = z.infer<typeof feeItemSchema>;

export const FEE_TABLE_STATUSES = ['missing', 'sample', 'official'] as const;
export type FeeTableStatus = (typeof FEE_TABLE_STATUSES)[number];

export const feeTableSummarySchema = z.object({
  districtCode: districtCodeSchema,
  /** With the province, such as 서울특별시 강남구. */
  districtName: z.string(),
  status: z.enum(FEE_TABLE_STATUSES),
  itemCount: z.int(),
  updatedAt: instantSchema.nullable(),
});
export type FeeTableSummary = z.infer<typeof feeTableSummarySchema>;

export const feeTableQuerySchema = z.object({ status: z.enum(FEE_TABLE_STATUSES).optional() });
export type FeeTableQuery = z.infer<typeof feeTableQuerySchema>;

export const feeRowQuerySchema = z.object({ q: searchQuerySchema.optional() });
export type FeeRowQuery = z.infer<typeof feeRowQuerySchema>;
