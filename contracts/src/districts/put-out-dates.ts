import { z } from 'zod';
import { calendarDateSchema } from '../common/fields.ts';

const holidaySchema = z.object({
  date: calendarDateSchema,
  name: z.string(),
  englishName: z.string(),
});
export type Holiday = z.infer<typeof holidaySchema>;

const putOutDateSchema = z.object({
  date: calendarDateSchema,
  expectedCollectionDate: calendarDateSchema,
});
export type PutOutDate = z.infer<typeof putOutDateSchema>;

export const putOutDateListSchema = z.object({
  items: z.array(putOutDateSchema),
  nextCursor: z.null(),
  /** The public holidays that fall on a put-out weekday, whether or not they are on offer. */
  holidays: z.array(holidaySchema),
  /** The district's own words for the time of day, or an empty string. */
  putOutHours: z.string(),
});
export type PutOutDateList = z.infer<typeof putOutDateListSchema>;
