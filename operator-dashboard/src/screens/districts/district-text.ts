import { WEEKDAYS } from '@holgabun/contracts/districts/calendars';
import type { TFunction } from 'i18next';

const WEEKDAY_KEYS = {
  1: 'mon',
  2: 'tue',
  3: 'wed',
  4: 'thu',
  5: 'fri',
  6: 'sat',
  7: 'sun',
} as const;

export function formatWeekday(t: TFunction, weekday: (typeof WEEKDAYS)[number]): string {
  return t(`districts.calendar.weekdayNames.${WEEKDAY_KEYS[weekday]}`);
}

export function formatWeekdays(t: TFunction, weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) {
    return t('districts.calendar.everyDay');
  }
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(t, weekday))
    .join(' · ');
}
