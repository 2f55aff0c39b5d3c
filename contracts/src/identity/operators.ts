import { z } from 'zod';
import { knownDistrictCodeSchema } from '../addresses/districts.ts';
import { oneTimeCodeSchema } from './auth.ts';
import {
  createTextSchema,
  districtCodeSchema,
  expectedFieldsSchema,
  idSchema,
  instantSchema,
  removeDuplicates,
} from '../common/fields.ts';
import { phoneSchema } from '../common/phone.ts';
import { OPERATOR_ROLES } from './permissions.ts';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 200;
const MAX_OPERATOR_DISTRICT_COUNT = 50;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const nameSchema = createTextSchema({ min: 1, max: 40 });
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const districtCodesSchema = z
  .array(knownDistrictCodeSchema)
  .max(MAX_OPERATOR_DISTRICT_COUNT)
  .overwrite(removeDuplicates);

export const operatorSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  phone: z.string(),
  role: z.enum(OPERATOR_ROLES),
  /** Empty unless the role is limited to districts. */
  districtCodes: z.array(districtCodeSchema),
  isEnabled: z.boolean(),
  createdAt: instantSchema,
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorCredentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type OperatorCredentials = z.infer<typeof operatorCredentialsSchema>;

export const operatorVerifyRequestSchema = operatorCredentialsSchema.extend({
  code: oneTimeCodeSchema,
});
export type OperatorVerifyRequest = z.infer<typeof operatorVerifyRequestSchema>;

export const createOperatorRequestSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  phone: phoneSchema,
  password: newPasswordSchema,
  role: z.enum(OPERATOR_ROLES).default('admin'),
  districtCodes: districtCodesSchema.default([]),
});
export type CreateOperatorRequest = z.infer<typeof createOperatorRequestSchema>;

export const updateOperatorRequestSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    password: newPasswordSchema,
    role: z.enum(OPERATOR_ROLES),
    districtCodes: districtCodesSchema,
    isEnabled: z.boolean(),
    /** The password of the signed-in operator. A change of `phone` or `password` requires it. */
    editorPassword: passwordSchema,
    expectedFields: expectedFieldsSchema,
  })
  .partial();
export type UpdateOperatorRequest = z.infer<typeof updateOperatorRequestSchema>;
