import {
  formatCountdown,
  formatDate,
  formatDateTime,
  formatDuration,
  formatMoney,
  formatRelativeTime,
} from '../../src/localization/formatters';
import { i18n } from '../../src/localization/i18n';

beforeEach(() => i18n.changeLanguage('ko'));

it.each([
  ['ko', '11,000원'],
  ['en', '₩11,000'],
])('formats money in %s as %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatMoney(11_000)).toBe(expected);
});

it.each([
  ['ko', '1월 9일 (토)'],
  ['en', 'Sat, Jan 9'],
])('formats a date in %s as %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDate('2027-01-09')).toBe(expected);
});

it('shows Seoul time on a phone in London', () => {
  expect(formatDateTime('2027-01-08T15:10:00Z')).toBe('1월 9일 (토) 오전 12:10');
});

it('shows a Seoul time that London skips for daylight saving', () => {
  expect(formatDateTime('2027-03-28T01:30:00+09:00')).toBe('3월 28일 (일) 오전 1:30');
});

it.each([
  [299_001, '5:00'],
  [61_000, '1:01'],
  [-1, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  [1, '1분'],
  [3_600_000, '1시간'],
  [97_500_000, '1일 3시간'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  ['2027-01-20T03:00:05Z', '방금 전'],
  ['2027-01-20T00:30:00Z', '2시간 전'],
  ['2027-01-09T03:00:00Z', '1월 9일 (토)'],
  ['2026-12-30T03:00:00Z', '2026년 12월 30일'],
])('formats %s as %s at noon on January 20', (instant, expected) => {
  expect(formatRelativeTime(instant, new Date('2027-01-20T03:00:00Z'))).toBe(expected);
});
