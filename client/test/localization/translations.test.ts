import { APP_ERROR_CODES } from '@holgabun/contracts/common/error-codes';
import { NOTIFICATION_TYPES } from '@holgabun/contracts/messaging/notifications';
import * as english from '../../src/localization/en';
import { i18n } from '../../src/localization/i18n';
import * as korean from '../../src/localization/ko';
import { getErrorCodeText } from '../../src/localization/messages';

function listTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : listTexts(value, `${prefix}${name}.`),
  );
}

function listParameters(text = '') {
  return [...new Set(text.match(/{{\w+/g))].sort().join();
}

const koreanTexts = new Map(listTexts(korean));
const englishTexts = new Map(listTexts(english));

function countDomainsWithKey(key: string) {
  return Object.keys(korean).filter((domain) => koreanTexts.has(`${domain}.${key}`)).length;
}

it('has one text for each error code that the app can receive', () => {
  expect(APP_ERROR_CODES.filter((code) => countDomainsWithKey(`errors.${code}`) !== 1)).toEqual([]);
});

it('has one text for each notification type', () => {
  expect(
    NOTIFICATION_TYPES.filter((type) => countDomainsWithKey(`notifications.${type}`) !== 1),
  ).toEqual([]);
});

it('has the same keys in English as in Korean, apart from singular forms', () => {
  const englishKeys = [...englishTexts.keys()].map((key) => key.replace(/_one$/, ''));

  expect(new Set(englishKeys)).toEqual(new Set(koreanTexts.keys()));
});

it('interpolates the same parameters in both languages', () => {
  const mismatches = [...koreanTexts].filter(
    ([key, text]) => listParameters(text) !== listParameters(englishTexts.get(key)),
  );

  expect(mismatches).toEqual([]);
});

it.each([
  ['ko', '진행 중인 기부 5건을 모두 채웠어요. 하나가 끝나면 다시 해 주세요.'],
  ['en', 'You can have 5 open donations at a time. Try again when one has ended.'],
])('names the quota and its limit in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(getErrorCodeText('OPEN_LIMIT_REACHED', { quotaName: 'donation', limit: 5 })).toBe(
    expected,
  );
});
