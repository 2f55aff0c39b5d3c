import {
  DAY_MS,
  getSeoulDate,
  getSeoulTime,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@holgabun/contracts/common/seoul-time';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { getLanguage, i18n } from './i18n';

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;

const DATE_LOCALES = { ko, en: enUS };
const DATE_PATTERNS = {
  date: { ko: 'M월 d일 (EEE)', en: 'EEE, MMM d' },
  longDate: { ko: 'yyyy년 M월 d일', en: 'MMMM d, yyyy' },
  month: { ko: 'M월', en: 'MMM' },
  weekday: { ko: 'EEE', en: 'EEE' },
  day: { ko: 'd', en: 'd' },
  time: { ko: 'aaaa h:mm', en: 'h:mm a' },
};

// Korean and English group digits in the same way.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

/** `isoText` has no UTC offset, so it is parsed and printed in one zone and the phone's has no effect. */
export function formatDatePart(isoText: string, part: keyof typeof DATE_PATTERNS): string {
  const language = getLanguage();
  return format(parseISO(isoText), DATE_PATTERNS[part][language], {
    locale: DATE_LOCALES[language],
  });
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatMoney(amountKrw: number): string {
  const sign = amountKrw < 0 ? '-' : '';
  const digits = formatNumber(Math.abs(amountKrw));
  return getLanguage() === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

export function formatWeight(weightKg: number): string {
  return getLanguage() === 'ko' ? `${formatNumber(weightKg)}kg` : `${formatNumber(weightKg)} kg`;
}

export function formatDate(calendarDate: string): string {
  return formatDatePart(calendarDate, 'date');
}

export function formatLongDate(calendarDate: string): string {
  return formatDatePart(calendarDate, 'longDate');
}

/** Prints the time of day in Seoul. */
export function formatTime(instant: string | Date): string {
  // On the real date, the phone's zone might skip this hour for daylight saving time.
  return formatDatePart(`2001-01-01T${getSeoulTime(new Date(instant))}`, 'time');
}

export function formatDateTime(instant: string | Date): string {
  const separator = getLanguage() === 'ko' ? ' ' : ', ';
  return `${formatDate(getSeoulDate(new Date(instant)))}${separator}${formatTime(instant)}`;
}

function listDurationParts(durationMs: number): string[] {
  const days = i18n.t('common.time.days', { count: Math.floor(durationMs / DAY_MS) });
  const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const hours = i18n.t('common.time.hours', { count: hourCount });
  const minutes = i18n.t('common.time.minutes', { count: minuteCount });
  if (durationMs >= DAY_MS) {
    return hourCount > 0 ? [days, hours] : [days];
  }
  if (durationMs >= HOUR_MS) {
    return minuteCount > 0 ? [hours, minutes] : [hours];
  }
  return [minutes];
}

/** Prints the two largest units of a remaining time, rounded up to a minute: `1일 3시간`. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  return listDurationParts(minuteCount * MINUTE_MS).join(' ');
}

/** Prints minutes and seconds: `4:59`. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Prints the age of a past instant, or its date once it is a week old. */
export function formatRelativeTime(instant: string | Date, now: Date): string {
  const ageMs = now.getTime() - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) {
    return i18n.t('common.time.justNow');
  }
  if (ageMs < MAX_RELATIVE_AGE_MS) {
    return i18n.t('common.time.ago', { duration: listDurationParts(ageMs)[0] });
  }
  const date = getSeoulDate(new Date(instant));
  const isThisYear = date.slice(0, 4) === getSeoulDate(now).slice(0, 4);
  return isThisYear ? formatDate(date) : formatLongDate(date);
}
