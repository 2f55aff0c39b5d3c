import type { MessageParams } from '@holgabun/contracts/common/errors';
import { calendarDateSchema } from '@holgabun/contracts/common/fields';
import type { Language } from '../../platform/http/request-language.ts';
import { FALLBACK_SMS_TEMPLATE, SMS_TEMPLATES, type SmsType } from './sms-templates.ts';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;
const SENDER_NAMES = { ko: '홀가분', en: 'Holgabun' };
const DATE_FORMATS = {
  ko: new Intl.DateTimeFormat('ko-KR', { month: 'long', day: 'numeric', timeZone: 'UTC' }),
  en: new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' }),
};

/** EUC-KR has no half-width won sign, so English uses the currency code. */
function formatAmount(amountKrw: number, language: Language): string {
  const digits = amountKrw.toLocaleString('en-US');
  return language === 'ko' ? `${digits}원` : `KRW ${digits}`;
}

/** Returns undefined for free text, so that nothing that a user typed can enter an SMS. */
function formatParam(name: string, params: MessageParams, language: Language): string | undefined {
  const value = params[name];
  if (typeof value === 'number') {
    return name.endsWith('Krw') ? formatAmount(value, language) : String(value);
  }
  const { data: date } = calendarDateSchema.safeParse(value);
  if (date) {
    return DATE_FORMATS[language].format(new Date(date));
  }
  return name === 'reservationNo' ? value : undefined;
}

export function renderSmsText(type: SmsType, params: MessageParams, language: Language): string {
  const body = SMS_TEMPLATES[type][language].replace(
    PLACEHOLDER_PATTERN,
    (placeholder, name: string) => formatParam(name, params, language) ?? placeholder,
  );
  const hasMissingParam = body.includes('{');
  return `[${SENDER_NAMES[language]}] ${hasMissingParam ? FALLBACK_SMS_TEMPLATE[language] : body}`;
}

/** Returns the parameters that the template of `type` uses, so that no title or reason is stored. */
export function pickTemplateParams(type: SmsType, params: MessageParams): MessageParams {
  return Object.fromEntries(
    Object.entries(params).filter(([name]) => SMS_TEMPLATES[type].ko.includes(`{${name}}`)),
  );
}
