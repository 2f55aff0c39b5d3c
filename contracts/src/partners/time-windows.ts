import { z } from 'zod';
import { toSeoulInstant } from '../common/seoul-time.ts';

/** The parts of a day in which a partner visits, in chronological order. */
export const TIME_WINDOWS = ['morning', 'afternoon', 'evening'] as const;
export type TimeWindow = (typeof TIME_WINDOWS)[number];

export const timeWindowSchema = z.enum(TIME_WINDOWS);

const END_TIMES: Record<TimeWindow, string> = {
  morning: '12:00',
  afternoon: '17:00',
  evening: '20:00',
};

/** A null `timeWindow` means any time, and ends with the last window of `date`. */
export function getTimeWindowEnd(date: string, timeWindow: TimeWindow | null): Date {
  return toSeoulInstant(date, END_TIMES[timeWindow ?? 'evening']);
}

export function hasTimeWindowEnded(
  date: string,
  timeWindow: TimeWindow | null,
  now: Date,
): boolean {
  return getTimeWindowEnd(date, timeWindow) <= now;
}
