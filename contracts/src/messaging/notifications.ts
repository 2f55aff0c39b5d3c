import { z } from 'zod';
import { CARRY_OUT_NOTIFICATION_TYPES } from '../carry-out/codes.ts';
import { CLOTHES_NOTIFICATION_TYPES } from '../clothes/codes.ts';
import { ACCOUNT_NOTIFICATION_TYPES } from '../common/codes.ts';
import { CONSTRUCTION_NOTIFICATION_TYPES } from '../construction/codes.ts';
import { DICTIONARY_NOTIFICATION_TYPES } from '../catalog/codes.ts';
import { PLAN_NOTIFICATION_TYPES } from '../disposal-plans/codes.ts';
import { DONATION_NOTIFICATION_TYPES } from '../donations/codes.ts';
import { ORDER_NOTIFICATION_TYPES } from '../orders/codes.ts';
import { PARTNER_NOTIFICATION_TYPES } from '../partners/codes.ts';
import { SALE_NOTIFICATION_TYPES } from '../sales/codes.ts';
import { SHARE_NOTIFICATION_TYPES } from '../share/codes.ts';
import { SUPPORT_NOTIFICATION_TYPES } from '../support/codes.ts';
import { messageParamsSchema } from '../common/errors.ts';
import { idSchema, instantSchema } from '../common/fields.ts';
import { recordReferenceSchema } from '../common/records.ts';

export const NOTIFICATION_TYPES = [
  ...ACCOUNT_NOTIFICATION_TYPES,
  ...ORDER_NOTIFICATION_TYPES,
  ...SHARE_NOTIFICATION_TYPES,
  ...PARTNER_NOTIFICATION_TYPES,
  ...CARRY_OUT_NOTIFICATION_TYPES,
  ...SALE_NOTIFICATION_TYPES,
  ...CLOTHES_NOTIFICATION_TYPES,
  ...DONATION_NOTIFICATION_TYPES,
  ...CONSTRUCTION_NOTIFICATION_TYPES,
  ...DICTIONARY_NOTIFICATION_TYPES,
  ...SUPPORT_NOTIFICATION_TYPES,
  ...PLAN_NOTIFICATION_TYPES,
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/**
 * The app builds the text from `type` and `params`. It formats a parameter by its name:
 * `*Krw` as money, `date` and `*Date` as a calendar date, and `*At` as an instant.
 */
export const notificationSchema = recordReferenceSchema.extend({
  id: idSchema,
  type: z.enum(NOTIFICATION_TYPES),
  params: messageParamsSchema,
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** Counting stops here; the badge shows `99+`. */
export const MAX_UNREAD_COUNT = 100;
