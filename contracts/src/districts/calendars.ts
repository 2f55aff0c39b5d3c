import { z } from 'zod';
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  expectedFieldsSchema,
  removeDuplicates,
} from '../common/fields.ts';

/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const MAX_DAY_COUNT = 14;
const MAX_OVERRIDE_COUNT = 50;
const MAX_NEIGHBORHOOD_COUNT = 250;
const MAX_NEIGHBORHOOD_NAME_LENGTH = 20;
const MAX_CLOSED_DATE_COUNT = 366;

const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1)
  .overwrite((weekdays) => removeDuplicates(weekdays).sort());

const neighborhoodOverrideSchema = z.object({
  /** Legal 읍면동 names. A neighbourhood in several overrides has the weekdays of them all. */
  neighborhoods: z
    .array(createTextSchema({ min: 1, max: MAX_NEIGHBORHOOD_NAME_LENGTH }))
    .min(1)
    .max(MAX_NEIGHBORHOOD_COUNT)
    .overwrite(removeDuplicates),
  putOutWeekdays: weekdaysSchema,
});

/** An omitted optional field keeps its stored value. */
export const updateCalendarRequestSchema = z.object({
  putOutWeekdays: weekdaysSchema,
  isClosedOnHolidays: z.boolean(),
  neighborhoodOverrides: z.array(neighborhoodOverrideSchema).max(MAX_OVERRIDE_COUNT),
  closedDates: z
    .array(calendarDateSchema)
    .max(MAX_CLOSED_DATE_COUNT)
    .overwrite((dates) => removeDuplicates(dates).sort())
    .optional(),
  /** Calendar days from the order to the earliest put-out date. 1 is tomorrow. */
  leadDayCount: createIntegerSchema({ min: 1, max: MAX_DAY_COUNT }).optional(),
  /** Working days from the put-out date to the expected collection. 0 is the same day. */
  collectionDayCount: createIntegerSchema({ min: 0, max: MAX_DAY_COUNT }).optional(),
  expectedFields: expectedFieldsSchema,
});
export type UpdateCalendarRequest = z.infer<typeof updateCalendarRequestSchema>;

export const districtCalendarSchema = updateCalendarRequestSchema
  .omit({ expectedFields: true })
  .required()
  .extend({ leadDayCount: z.int(), collectionDayCount: z.int() });
export type DistrictCalendar = z.infer<typeof districtCalendarSchema>;

export const DEFAULT_CALENDAR: DistrictCalendar = {
  putOutWeekdays: [...WEEKDAYS],
  isClosedOnHolidays: false,
  neighborhoodOverrides: [],
  closedDates: [],
  leadDayCount: 1,
  collectionDayCount: 3,
};
