import { z } from 'zod';
import { activityItemSchema } from './activity.ts';
import { idSchema } from '../common/fields.ts';
import { PARTNER_STATUSES } from '../partners/partner-rules.ts';
import { userSchema } from '../identity/users.ts';

/** What Home, the tab bar and the chat buttons show, in one response. */
export const homeSummarySchema = z.object({
  user: userSchema,
  /** Records with a `pendingAction` come first. Each group is ordered newest first. */
  activeItems: z.array(activityItemSchema),
  unreadNotificationCount: z.int(),
  unreadMessageCount: z.int(),
  /** Omits a thread that has no unread message. */
  unreadCountsByThreadId: z.record(idSchema, z.int()),
  partnerStatus: z.enum(PARTNER_STATUSES).nullable(),
});
export type HomeSummary = z.infer<typeof homeSummarySchema>;
