export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Seoul has no daylight saving time, so these functions need no time zone data on the phone.
const SEOUL_UTC_OFFSET_MS = 9 * HOUR_MS;

function toSeoulIsoText(instant: Date): string {
  return new Date(instant.getTime() + SEOUL_UTC_OFFSET_MS).toISOString();
}

/** Returns the calendar date (`YYYY-MM-DD`) in Seoul at `instant`. */
export function getSeoulDate(instant: Date): string {
  return toSeoulIsoText(instant).slice(0, 10);
}

/** Returns the time of day (`HH:mm`) in Seoul at `instant`. */
export function getSeoulTime(instant: Date): string {
  return toSeoulIsoText(instant).slice(11, 16);
}

/** Returns the instant at which Seoul clocks show `time` (`HH:mm` or `HH:mm:ss`) on `date`. */
export function toSeoulInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}+09:00`);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getSeoulDate(addDuration(toSeoulInstant(date), dayCount * DAY_MS));
}

export function addDuration(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
