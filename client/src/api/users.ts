import type {
  OnboardingRequest,
  UpdateUserRequest,
  User,
} from '@holgabun/contracts/identity/users';
import { patchJson, postJson } from './client';

export function updateCurrentUser(request: UpdateUserRequest): Promise<User> {
  return patchJson('/me', request);
}

export function completeOnboarding(request: OnboardingRequest): Promise<User> {
  return postJson('/me/onboarding', request);
}
