import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, MAX_REASON_LENGTH } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { photoSchema } from '../common/photos.ts';
import type { StatusTransitions } from '../common/status-history.ts';

export const REPORT_TARGET_TYPES = ['share_post', 'chat_message', 'review', 'user'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = [
  'payment_demanded',
  'prohibited_item',
  'spam',
  'abuse',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const CONTENT_REPORT_STATUSES = ['open', 'resolved', 'dismissed'] as const;
export type ContentReportStatus = (typeof CONTENT_REPORT_STATUSES)[number];

export const CONTENT_REPORT_STATUS_TRANSITIONS: StatusTransitions<ContentReportStatus> = {
  open: ['resolved', 'dismissed'],
  resolved: [],
  dismissed: [],
};

export const reportTargetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const createContentReportRequestSchema = reportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
  note: createTextSchema({ min: 0, max: MAX_REASON_LENGTH }).default(''),
});
export type CreateContentReportRequest = z.infer<typeof createContentReportRequestSchema>;

export const contentReportSchema = reportTargetSchema.extend({
  id: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  status: z.enum(CONTENT_REPORT_STATUSES),
  createdAt: instantSchema,
});
export type ContentReport = z.infer<typeof contentReportSchema>;

export const operatorContentReportQuerySchema = pageQuerySchema.extend({
  status: z.enum(CONTENT_REPORT_STATUSES).optional(),
});
export type OperatorContentReportQuery = z.infer<typeof operatorContentReportQuerySchema>;

export const operatorContentReportSchema = contentReportSchema.extend({
  reporterName: z.string().nullable(),
  reportedUserId: idSchema,
  reportedUserName: z.string().nullable(),
  /** The post, message, review or display name as it was when reported. */
  content: z.string(),
  /** An open report retains its photos. A closed one has those that another record still uses. */
  photos: z.array(photoSchema),
  isTargetRemoved: z.boolean(),
  reviewedAt: instantSchema.nullable(),
});
export type OperatorContentReport = z.infer<typeof operatorContentReportSchema>;

export const createBlockRequestSchema = z.object({ userId: idSchema });
export type CreateBlockRequest = z.infer<typeof createBlockRequestSchema>;

export const blockedUserSchema = z.object({
  /** The id of the blocked user. */
  id: idSchema,
  displayName: z.string().nullable(),
  createdAt: instantSchema,
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;
