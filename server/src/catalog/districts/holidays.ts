import { addCalendarDays, DAY_MS, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { Holiday } from '@holgabun/contracts/districts/put-out-dates';
import * as gazetteByYear from '@hyunbinseo/holidays-kr/all';

/** The names to show for the spellings of both libraries. The first match applies. */
const HOLIDAY_NAMES: [pattern: RegExp, name: string, englishName: string][] = [
  [/대체/, '대체공휴일', 'Substitute holiday'],
  [/1월 1일|신정/, '신정', 'New Year’s Day'],
  [/설날/, '설날', 'Seollal'],
  [/3.1절/, '삼일절', 'March 1st Movement Day'],
  [/노동절/, '노동절', 'Labour Day'],
  [/어린이날/, '어린이날', 'Children’s Day'],
  [/부처님|석가/, '부처님오신날', 'Buddha’s Birthday'],
  [/현충일/, '현충일', 'Memorial Day'],
  [/제헌절/, '제헌절', 'Constitution Day'],
  [/광복절/, '광복절', 'Liberation Day'],
  [/추석/, '추석', 'Chuseok'],
  [/개천절/, '개천절', 'Foundation Day'],
  [/한글날/, '한글날', 'Hangul Day'],
  [/기독탄신일/, '성탄절', 'Christmas Day'],
  [/선거/, '선거일', 'Election day'],
];

function createHoliday(date: string, libraryName: string): Holiday {
  const [, name = libraryName, englishName = 'Public holiday'] =
    HOLIDAY_NAMES.find(([pattern]) => pattern.test(libraryName)) ?? [];
  return { date, name, englishName };
}

function listGazetteHolidays(year: number): Holiday[] {
  return Object.values(gazetteByYear)
    .flatMap((namesByDate) => Object.entries(namesByDate))
    .filter(([date]) => date.startsWith(String(year)))
    .map(([date, names]) => createHoliday(date, names.join(', ')));
}

async function calculateHolidays(year: number): Promise<Holiday[]> {
  // Imported on demand, because the rules of every country take 40 MB of memory.
  const { default: Holidays } = await import('date-holidays');
  const holidays = new Holidays('KR', { types: ['public'] })
    .getHolidays(year, 'ko')
    .flatMap(({ start, end, name }) => {
      const dayCount = Math.round((end.getTime() - start.getTime()) / DAY_MS);
      return Array.from({ length: dayCount }, (_, index) =>
        createHoliday(addCalendarDays(getSeoulDate(start), index), name),
      );
    });
  // The library's rules lack this holiday.
  return [...holidays, createHoliday(`${year}-05-01`, '노동절')].sort((left, right) =>
    left.date.localeCompare(right.date),
  );
}

const holidaysByYear = new Map<number, Holiday[]>();

/**
 * Returns the public holidays of the official gazette (월력요항). For a year after the installed
 * package's last one they are calculated from rules, which omit election days.
 */
export async function listHolidays(year: number): Promise<Holiday[]> {
  const knownHolidays = holidaysByYear.get(year) ?? listGazetteHolidays(year);
  const holidays = knownHolidays.length > 0 ? knownHolidays : await calculateHolidays(year);
  holidaysByYear.set(year, holidays);
  return holidays;
}
