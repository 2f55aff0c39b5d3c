import type { VerifyRequest } from '@holgabun/contracts/identity/auth';
import type {
  OnboardingRequest,
  TermsAcknowledgement,
  UpdateUserRequest,
  User,
} from '@holgabun/contracts/identity/users';
import { useTranslation } from 'react-i18next';
import { revokeOtherSessions } from '../api/auth';
import { acknowledgeTerms, changePhone, completeOnboarding, updateCurrentUser } from '../api/users';
import { useAuth } from '../context/auth-context';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useCompleteOnboarding(): ApiMutation<User, OnboardingRequest> {
  const { setUser } = useAuth();
  return useApiMutation({
    mutationFn: completeOnboarding,
    onSuccess: setUser,
    hasInlineError: true,
  });
}

export function useAcknowledgeTerms(): ApiMutation<User, TermsAcknowledgement> {
  const { setUser } = useAuth();
  return useApiMutation({ mutationFn: acknowledgeTerms, onSuccess: setUser });
}

export function useUpdateProfile(): ApiMutation<User, UpdateUserRequest> {
  const { setUser } = useAuth();
  return useApiMutation({
    mutationFn: updateCurrentUser,
    onSuccess: setUser,
    hasInlineError: true,
  });
}

export function useDeleteTaxId(): ApiMutation<User> {
  const { setUser } = useAuth();
  return useApiMutation({
    mutationFn: () => updateCurrentUser({ taxId: null }),
    onSuccess: setUser,
  });
}

export function useChangePhone(): ApiMutation<User, VerifyRequest> {
  const { setUser } = useAuth();
  return useApiMutation({ mutationFn: changePhone, onSuccess: setUser, hasInlineError: true });
}

export function useSignOutOtherDevices(): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: revokeOtherSessions,
    successMessage: t('security.otherDevices.success'),
  });
}
