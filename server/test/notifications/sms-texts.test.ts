import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { buildCodeText, PURPOSE_LABELS } from '../../src/identity/one-time-codes/code-texts.ts';
import { renderSmsText } from '../../src/messaging/sms/sms-rendering.ts';
import { FALLBACK_SMS_TEMPLATE, SMS_TEMPLATES } from '../../src/messaging/sms/sms-templates.ts';

const SMS_TYPES = Object.keys(SMS_TEMPLATES);

// The largest value of an integer column, and a date with the most digits.
const LONGEST_PARAMS = {
  amountKrw: 2_147_483_647,
  count: 99_999,
  date: '2027-12-28',
  previousDate: '2027-12-27',
  dueDate: '2027-12-28',
  reservationNo: '116812345678',
};

function listPlaceholders(template) {
  return (template.match(/\{\w+\}/g) ?? []).sort();
}

describe.each(['ko', 'en'])('in %s', (language) => {
  const texts = SMS_TYPES.map((type) => renderSmsText(type, LONGEST_PARAMS, language));
  const allTexts = [
    ...texts,
    ...Object.keys(PURPOSE_LABELS).map((purpose) => buildCodeText(purpose, '123456', language)),
    renderSmsText('order_paid', {}, language),
  ];

  it('fits every text in 90 bytes of EUC-KR', () => {
    expect(allTexts.filter((text) => iconv.encode(text, 'euc-kr').length > 90)).toEqual([]);
  });

  it('uses only characters of EUC-KR', () => {
    // iconv-lite encodes the superset CP949, whose additions have a byte below 0xa1.
    const nonAsciiCharacters = new Set(allTexts.join('').match(/\P{ASCII}/gu));
    const unsupportedCharacters = [...nonAsciiCharacters].filter((character) =>
      iconv.encode(character, 'euc-kr').some((byte) => byte < 0xa1),
    );

    expect(unsupportedCharacters).toEqual([]);
  });

  it('has a longest value for every placeholder', () => {
    expect(texts.filter((text) => text.includes(FALLBACK_SMS_TEMPLATE[language]))).toEqual([]);
  });
});

it.each(SMS_TYPES)('has the same placeholders in both languages of %s', (type) => {
  const { ko, en } = SMS_TEMPLATES[type];

  expect(listPlaceholders(en)).toEqual(listPlaceholders(ko));
});

it.each([
  ['ko', '[홀가분] 1월 9일 배출 신청을 변경했어요. 7,000원을 환불해 드려요.'],
  ['en', "[Holgabun] Your Jan 9 order changed. We're refunding KRW 7,000."],
])('formats dates and amounts in %s', (language, expectedText) => {
  const params = { date: '2027-01-09', amountKrw: 7000 };

  expect(renderSmsText('order_reduced', params, language)).toBe(expectedText);
});

it.each([
  ['missing', {}],
  ['free text', { date: 'https://phishing.example' }],
])('uses the fallback text when a parameter is %s', (_name, params) => {
  expect(renderSmsText('order_cancelled', params, 'en')).toBe(
    '[Holgabun] An update needs your attention. Open the Inbox in the app.',
  );
});
