import { removeDuplicates } from '@holgabun/contracts/common/fields';
import type { Holiday } from '@holgabun/contracts/districts/put-out-dates';
import { formatDate } from '../../localization/formatters';
import { getLanguage } from '../../localization/i18n';

export function getHolidayName({ name, englishName }: Holiday): string {
  return getLanguage() === 'en' ? englishName : name;
}

/** Returns one line for each name: `설날: 2월 6일 (토), 2월 7일 (일)`. */
export function formatHolidayLines(holidays: Holiday[]): string {
  const lines = removeDuplicates(holidays.map(getHolidayName)).map((name) => {
    const dates = holidays
      .filter((holiday) => getHolidayName(holiday) === name)
      .map((holiday) => formatDate(holiday.date));
    return `${name}: ${dates.join(' · ')}`;
  });
  return lines.join('\n');
}
