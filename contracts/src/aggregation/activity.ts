import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { ACTIVITY_RECORD_TYPES } from '../common/records.ts';

export const activityQuerySchema = pageQuerySchema.extend({
  state: z.enum(['active', 'finished']).optional(),
  recordType: z.enum(ACTIVITY_RECORD_TYPES).optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

const PENDING_ACTIONS = [
  'pay',
  'put_out',
  'reschedule',
  'choose_quote',
  'confirm_completion',
  'choose_bid',
  'answer_price',
  'choose_picker',
  'confirm_pickup',
] as const;

export const activityItemSchema = z.object({
  id: idSchema,
  recordType: z.enum(ACTIVITY_RECORD_TYPES),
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
