import { z } from 'zod';
import { idSchema, instantSchema } from '../common/fields.ts';
import {
  addCalendarDays,
  getSeoulDate,
  getSeoulTime,
  MINUTE_MS,
  toSeoulInstant,
} from '../common/seoul-time.ts';

export const SMS_ESCALATION_DELAY_MS = 2 * MINUTE_MS;
export const SMS_LOG_RETENTION_DAY_COUNT = 90;

/** For one account and Seoul day. Codes and security warnings are exempt. */
export const DAILY_SMS_LIMIT = 30;
/** Digests stop at this count of the day's messages, so that the rest remains for urgent ones. */
export const JOB_DIGEST_SMS_LIMIT = 15;

export const JOB_DIGEST_INTERVAL_MS = 30 * MINUTE_MS;
/** No digest and no `urgent_daytime` message is sent in these hours. */
export const QUIET_HOURS = { start: '21:00', end: '08:00' };

export function isWithinQuietHours(instant: Date): boolean {
  const time = getSeoulTime(instant);
  return time >= QUIET_HOURS.start || time < QUIET_HOURS.end;
}

/** Returns the end of the quiet hours that contain `instant`, or `instant` if none do. */
export function skipQuietHours(instant: Date): Date {
  if (!isWithinQuietHours(instant)) {
    return instant;
  }
  const dayCount = getSeoulTime(instant) < QUIET_HOURS.end ? 0 : 1;
  return toSeoulInstant(addCalendarDays(getSeoulDate(instant), dayCount), QUIET_HOURS.end);
}

export const smsSettingsSchema = z.object({
  isUrgentSmsEnabled: z.boolean(),
  isJobDigestEnabled: z.boolean(),
});
export type SmsSettings = z.infer<typeof smsSettingsSchema>;

export const DEFAULT_SMS_SETTINGS: SmsSettings = {
  isUrgentSmsEnabled: true,
  isJobDigestEnabled: false,
};

export const updateSmsSettingsRequestSchema = smsSettingsSchema.partial();
export type UpdateSmsSettingsRequest = z.infer<typeof updateSmsSettingsRequestSchema>;

/**
 * `capped`: the account had reached its daily limit.
 * `dropped`: the account had no number, or a digest was delayed into `QUIET_HOURS`.
 */
export const SMS_STATUSES = ['queued', 'sent', 'capped', 'dropped'] as const;
export type SmsStatus = (typeof SMS_STATUSES)[number];

export const smsLogEntrySchema = z.object({
  id: idSchema,
  type: z.string(),
  text: z.string(),
  status: z.enum(SMS_STATUSES),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
});
export type SmsLogEntry = z.infer<typeof smsLogEntrySchema>;

/** Today's messages of all accounts, without codes. */
export const smsCountsSchema = z.record(z.enum(SMS_STATUSES), z.int());
export type SmsCounts = z.infer<typeof smsCountsSchema>;
