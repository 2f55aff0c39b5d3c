import { z } from 'zod';
import { activityItemSchema } from '../aggregation/activity.ts';
import {
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
  CONTENT_REPORT_STATUSES,
} from '../aggregation/moderation.ts';
import { recordLinkSchema } from '../aggregation/record-links.ts';
import { idSchema, instantSchema } from '../common/fields.ts';
import { phoneSchema } from '../common/phone.ts';
import { userSchema } from '../identity/users.ts';

const profileSchema = userSchema.pick({ displayName: true, phone: true, language: true }).extend({
  formerPhone: z.string().nullable(),
  addresses: z.array(z.string()),
  partner: recordLinkSchema.nullable(),
  lastActiveAt: instantSchema,
});

export const operatorUserSchema = z.object({
  id: idSchema,
  /** Null once the user has requested deletion. */
  profile: profileSchema.nullable(),
  createdAt: instantSchema,
});
export type OperatorUser = z.infer<typeof operatorUserSchema>;

export const userRecordSchema = activityItemSchema
  .pick({
    id: true,
    recordType: true,
    status: true,
    isActive: true,
    title: true,
    date: true,
    amountKrw: true,
    createdAt: true,
  })
  .extend({ link: recordLinkSchema.nullable() });
export type UserRecord = z.infer<typeof userRecordSchema>;

/** A content report that the user filed, or that is about the user. */
export const userReportSchema = z.object({
  id: idSchema,
  isReporter: z.boolean(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  reason: z.enum(REPORT_REASONS),
  status: z.enum(CONTENT_REPORT_STATUSES),
  createdAt: instantSchema,
});
export type UserReport = z.infer<typeof userReportSchema>;

export const reattachAccountRequestSchema = z.object({
  phone: phoneSchema,
  /** Takes the number even from an active account that has records. That account keeps them. */
  shouldDetachHolder: z.boolean().default(false),
});
export type ReattachAccountRequest = z.infer<typeof reattachAccountRequestSchema>;
