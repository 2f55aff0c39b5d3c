import type { CodeDelivery, CodeRequest, VerifyRequest } from '@holgabun/contracts/identity/auth';
import type {
  OnboardingRequest,
  TermsAcknowledgement,
  UpdateUserRequest,
  User,
} from '@holgabun/contracts/identity/users';
import { patchJson, postJson, putJson } from './client';

export function updateCurrentUser(request: UpdateUserRequest): Promise<User> {
  return patchJson('/me', request);
}

export function completeOnboarding(request: OnboardingRequest): Promise<User> {
  return postJson('/me/onboarding', request);
}

export function acknowledgeTerms(request: TermsAcknowledgement): Promise<User> {
  return postJson('/me/terms-acknowledgement', request);
}

export function requestPhoneCode(request: CodeRequest): Promise<CodeDelivery> {
  return postJson('/me/phone/request-code', request);
}

export function changePhone(request: VerifyRequest): Promise<User> {
  return putJson('/me/phone', request);
}
