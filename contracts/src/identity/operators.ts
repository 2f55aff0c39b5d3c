import { z } from 'zod';
import { oneTimeCodeSchema } from './auth.ts';
import { createTextSchema, idSchema, instantSchema } from '../common/fields.ts';
import { phoneSchema } from '../common/phone.ts';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 200;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const nameSchema = createTextSchema({ min: 1, max: 40 });
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const operatorSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  phone: z.string(),
  isEnabled: z.boolean(),
  createdAt: instantSchema,
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorCredentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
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
});
export type CreateOperatorRequest = z.infer<typeof createOperatorRequestSchema>;

export const updateOperatorRequestSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    password: newPasswordSchema,
    isEnabled: z.boolean(),
  })
  .partial();
export type UpdateOperatorRequest = z.infer<typeof updateOperatorRequestSchema>;
