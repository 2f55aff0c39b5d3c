import { calendarDateSchema } from '@holgabun/contracts/common/fields';
import {
  DAY_MS,
  getSeoulDate,
  getSeoulTime,
  MINUTE_MS,
} from '@holgabun/contracts/common/seoul-time';

// The year comes first in every Korean form. 01/02/2027 is ambiguous, and is not read.
const SEPARATED_DATE_PATTERN =
  /^(\d{4}) ?[-./년] ?(\d{1,2}) ?[-./월] ?(\d{1,2})(?!\d) ?[.일]?(.*)$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})(?!\d)(.*)$/;
const WEEKDAY_PATTERN = /\([월화수목금토일]\)|[월화수목금토일]요일/;
const TIME_PATTERN = /^T?(오전|오후|[AP]M)? ?([01]?\d|2[0-3]):([0-5]\d)(?::[\d.]+)? ?([AP]M)?$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}[T ][\d:.]+(Z|[+-]\d{2}:?\d{2})$/;
// Days since 1899-12-30, which is what a date cell shows once it has lost its format.
const SERIAL_PATTERN = /^[4-6]\d{4}(\.\d+)?$/;
const SERIAL_EPOCH_MS = Date.parse('1899-12-30T00:00+09:00');

export interface CellDate {
  date: string;
  /** `HH:mm` in Seoul. Null for midnight too, which is how a spreadsheet stores a date alone. */
  time: string | null;
}

function createCellDate(date: string, time: string): CellDate | null {
  const isValid = calendarDateSchema.safeParse(date).success;
  return isValid ? { date, time: time === '00:00' ? null : time } : null;
}

function convertInstant(instantMs: number): CellDate | null {
  const instant = new Date(Math.round(instantMs / MINUTE_MS) * MINUTE_MS);
  return Number.isNaN(instantMs)
    ? null
    : createCellDate(getSeoulDate(instant), getSeoulTime(instant));
}

function parseTime(text: string): string | null {
  const [, prefix, hourText, minuteText, suffix] = TIME_PATTERN.exec(text || '0:00') ?? [];
  if (!hourText) {
    return null;
  }
  const period = prefix ?? suffix;
  const afternoonHours = period === '오후' || period === 'PM' ? 12 : 0;
  const hour = period ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** Reads `2027.1.9`, `20270109`, `2027년 1월 9일` and spreadsheet dates, each with or without a time. */
export function parseCellDate(cellText: string): CellDate | null {
  const text = cellText.normalize('NFKC').toUpperCase();
  if (INSTANT_PATTERN.test(text)) {
    return convertInstant(Date.parse(text));
  }
  if (SERIAL_PATTERN.test(text)) {
    return convertInstant(SERIAL_EPOCH_MS + Number(text) * DAY_MS);
  }
  const [, year, month = '', day = '', remainder = ''] =
    SEPARATED_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text) ?? [];
  const time = parseTime(remainder.replace(WEEKDAY_PATTERN, '').trim());
  if (!year || !time) {
    return null;
  }
  return createCellDate(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`, time);
}
