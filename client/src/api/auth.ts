import type {
  ConfirmAccountRequest,
  NewAccountRequest,
} from '@holgabun/contracts/identity/account-security';
import type {
  CodeDelivery,
  CodeRequest,
  SignInResult,
  VerifyRequest,
} from '@holgabun/contracts/identity/auth';
import { postJson } from './client';

export function requestCode(request: CodeRequest): Promise<CodeDelivery> {
  return postJson('/auth/request-code', request);
}

export function verifyCode(request: VerifyRequest): Promise<SignInResult> {
  return postJson('/auth/verify', request);
}

export function revokeSession(token: string): Promise<void> {
  return postJson('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } });
}

export function revokeOtherSessions(): Promise<void> {
  return postJson('/auth/sign-out-others');
}

export function confirmAccount(request: ConfirmAccountRequest): Promise<SignInResult> {
  return postJson('/auth/confirm-account', request);
}

export function startNewAccount(request: NewAccountRequest): Promise<SignInResult> {
  return postJson('/auth/new-account', request);
}
