import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { auditEntrySchema } from '../identity/audit-log.ts';
import { PERMISSIONS } from '../identity/permissions.ts';
import { recordLinkSchema } from './record-links.ts';

export const linkedAuditEntrySchema = auditEntrySchema.extend({
  /** Null for an action without a single record, and for a record that no longer exists. */
  target: recordLinkSchema.nullable(),
});
export type LinkedAuditEntry = z.infer<typeof linkedAuditEntrySchema>;

export const accessLogQuerySchema = pageQuerySchema.extend({
  operatorId: idSchema.optional(),
  /** Selects the entries that have this user among their subjects. */
  userId: idSchema.optional(),
  /** The list starts at the end of this day in Seoul. */
  endDate: calendarDateSchema.optional(),
});
export type AccessLogQuery = z.infer<typeof accessLogQuerySchema>;

export const accessLogEntrySchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  operatorName: z.string(),
  ipAddress: z.string(),
  method: z.string(),
  /** The path with its filters. For an exported file, the filters identify the subjects. */
  url: z.string(),
  permission: z.enum(PERMISSIONS),
  /** The first few of the users whose data the response held. */
  subjects: z.array(recordLinkSchema),
  subjectCount: z.int(),
  createdAt: instantSchema,
});
export type AccessLogEntry = z.infer<typeof accessLogEntrySchema>;
