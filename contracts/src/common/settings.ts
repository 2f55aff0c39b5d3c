import { z } from 'zod';
import { createIntegerSchema, expectedFieldsSchema, removeSeparators } from './fields.ts';
import { createReceiptTextSchema } from '../donations/receipt-text.ts';

const MAX_CLOTHES_RATE_PER_KG = 10_000;

/** What the statutory donation receipt says about the charity. */
export const charitySchema = z.object({
  name: createReceiptTextSchema(60),
  /** The 사업자등록번호 or 고유번호, as ten digits. */
  registrationNo: z
    .string()
    .overwrite(removeSeparators)
    .regex(/^\d{10}$/),
  address: createReceiptTextSchema(200),
  /** The provision that makes gifts deductible, such as 법인세법 시행령 제39조제1항제1호바목. */
  legalBasis: createReceiptTextSchema(100),
});
export type Charity = z.infer<typeof charitySchema>;

export const operatorSettingsSchema = z.object({
  clothesRatePerKg: z.int(),
  /** No receipt can be issued while this is null. */
  charity: charitySchema.nullable(),
});
export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;

export const updateSettingsRequestSchema = z.object({
  clothesRatePerKg: createIntegerSchema({ min: 1, max: MAX_CLOTHES_RATE_PER_KG }).optional(),
  charity: charitySchema.optional(),
  expectedFields: expectedFieldsSchema,
});
export type UpdateSettingsRequest = z.infer<typeof updateSettingsRequestSchema>;

/** The settings that the app shows before a booking. */
export const serviceSettingsSchema = z.object({
  clothesRatePerKg: z.int(),
  charityName: z.string().nullable(),
});
export type ServiceSettings = z.infer<typeof serviceSettingsSchema>;
