import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { ACTIVITY_RECORD_TYPES, type ActivityRecordType } from '../common/records.ts';
import { JOB_RECORD_TYPES } from '../partners/job-board.ts';

const assignmentRecordTypeSchema = z.enum(JOB_RECORD_TYPES);
type AssignmentRecordType = z.infer<typeof assignmentRecordTypeSchema>;

/** Returns the resident's record type for a partner's assignment, and any other type unchanged. */
export function getServiceRecordType(
  recordType: ActivityRecordType | AssignmentRecordType,
): ActivityRecordType {
  switch (recordType) {
    case 'carry_out_job':
      return 'carry_out';
    case 'sale_job':
      return 'sale_listing';
    case 'clothes_job':
      return 'clothes_pickup';
    default:
      return recordType;
  }
}

export const activityQuerySchema = pageQuerySchema.extend({
  state: z.enum(['active', 'finished']).optional(),
  /** Also selects a partner's assignments in that service. */
  recordType: z.enum(ACTIVITY_RECORD_TYPES).optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

const PENDING_ACTIONS = [
  'pay',
  'put_out',
  'reschedule',
  'choose_quote',
  'answer_date_proposal',
  'answer_extra_charge',
  'confirm_completion',
  'choose_bid',
  'answer_price',
  'choose_picker',
  'confirm_pickup',
] as const;

export const activityItemSchema = z.object({
  id: idSchema,
  recordType: z.enum([...ACTIVITY_RECORD_TYPES, ...assignmentRecordTypeSchema.options]),
  status: z.string(),
  isActive: z.boolean(),
  /** What the record needs from its user. Null while it waits for another party or is finished. */
  pendingAction: z.enum(PENDING_ACTIONS).nullable(),
  /**
   * Display text, except that a sale listing gives its category, a donation its kind,
   * and a clothes pickup an empty string.
   */
  title: z.string(),
  /** Set where `title` is an item's official Korean name and the dictionary translates it. */
  englishTitle: z.string().nullable(),
  /** The lines of an order, the bags of a clothes pickup or the boxes of a donation. */
  itemCount: z.int().nullable(),
  date: calendarDateSchema.nullable(),
  amountKrw: z.int().nullable(),
  /** When the record changes by itself if nobody acts. */
  deadlineAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type ActivityItem = z.infer<typeof activityItemSchema>;
