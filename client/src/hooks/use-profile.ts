import type {
  OnboardingRequest,
  UpdateUserRequest,
  User,
} from '@holgabun/contracts/identity/users';
import { completeOnboarding, updateCurrentUser } from '../api/users';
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
