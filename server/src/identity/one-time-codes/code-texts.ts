import type { Language } from '../../platform/http/request-language.ts';
import type { CodePurpose } from './one-time-code.entity.ts';

export const PURPOSE_LABELS: Record<CodePurpose, Record<Language, string>> = {
  sign_in: { ko: '로그인', en: 'Sign-in' },
  operator_sign_in: { ko: '운영자 로그인', en: 'Operator sign-in' },
  partner_identity: { ko: '파트너 본인확인', en: 'Partner identity' },
  account_deletion: { ko: '회원 탈퇴', en: 'Account deletion' },
  phone_change: { ko: '휴대폰 번호 변경', en: 'Phone number change' },
  payout_account: { ko: '입금 계좌 변경', en: 'Payout account change' },
};

export function buildCodeText(purpose: CodePurpose, code: string, language: Language): string {
  const label = PURPOSE_LABELS[purpose][language];
  return language === 'ko'
    ? `[홀가분] ${label} 인증번호 ${code}. 다른 사람에게 알려 주지 마세요.`
    : `[Holgabun] ${label} code: ${code}. Don't share it with anyone.`;
}
