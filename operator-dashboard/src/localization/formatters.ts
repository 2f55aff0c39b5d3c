import {
  findDistrict,
  formatDistrictName,
  PROVINCES,
} from '@holgabun/contracts/addresses/districts';
import { MAX_QUEUE_COUNT } from '@holgabun/contracts/aggregation/overview';
import { toSeoulInstant } from '@holgabun/contracts/common/seoul-time';

export interface Formatters {
  formatNumber: (value: number) => string;
  formatCompactNumber: (value: number) => string;
  formatQueueCount: (count: number) => string;
  formatMoney: (amountKrw: number) => string;
  /** Takes `YYYY-MM-DD`. */
  formatDate: (date: string) => string;
  formatShortDate: (date: string) => string;
  formatBirthDate: (date: string) => string;
  /** Takes `YYYY-MM`. */
  formatMonth: (month: string) => string;
  formatDateTime: (instant: string) => string;
  /** Takes the code of a district or a province. */
  formatRegion: (code: string) => string;
}

function createFormatters(locale: 'ko' | 'en'): Formatters {
  function formatRegion(code: string): string {
    const district = findDistrict(code);
    if (district) {
      return formatDistrictName(district, locale);
    }
    const province = PROVINCES.find((candidate) => candidate.code === code);
    return (locale === 'ko' ? province?.name : province?.englishName) ?? code;
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat(locale, { timeZone: 'Asia/Seoul', month: 'short', ...options });
  }

  const { format: formatNumber } = new Intl.NumberFormat(locale);
  const wonFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'KRW' });
  const dateFormat = createDateFormat({ year: 'numeric', day: 'numeric', weekday: 'short' });
  const shortDateFormat = createDateFormat({ day: 'numeric' });
  const birthDateFormat = createDateFormat({ year: 'numeric', day: 'numeric' });
  const monthFormat = createDateFormat({ year: 'numeric', month: 'long' });
  const instantFormat = createDateFormat({
    year: 'numeric',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

  return {
    formatRegion,
    formatNumber,
    formatCompactNumber: new Intl.NumberFormat(locale, { notation: 'compact' }).format,
    formatQueueCount: (count) =>
      count < MAX_QUEUE_COUNT ? String(count) : `${MAX_QUEUE_COUNT - 1}+`,
    formatMoney: (amountKrw) =>
      locale === 'ko' ? `${formatNumber(amountKrw)}원` : wonFormat.format(amountKrw),
    formatDate: (date) => dateFormat.format(toSeoulInstant(date, '12:00')),
    formatShortDate: (date) => shortDateFormat.format(toSeoulInstant(date, '12:00')),
    formatBirthDate: (date) => birthDateFormat.format(toSeoulInstant(date, '12:00')),
    formatMonth: (month) => monthFormat.format(toSeoulInstant(`${month}-15`)),
    formatDateTime: (instant) => instantFormat.format(new Date(instant)),
  };
}

export const KOREAN_FORMATTERS = createFormatters('ko');
export const ENGLISH_FORMATTERS = createFormatters('en');
