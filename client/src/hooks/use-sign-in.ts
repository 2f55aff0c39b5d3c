import type { ConfirmAccountRequest } from '@holgabun/contracts/identity/account-security';
import type {
  CodeDelivery,
  CodeRequest,
  SignInResult,
  VerifyRequest,
} from '@holgabun/contracts/identity/auth';
import { useMutation } from '@tanstack/react-query';
import { ApiError, getErrorMessage } from '../api/api-error';
import { confirmAccount, requestCode, startNewAccount, verifyCode } from '../api/auth';
import { useAuth } from '../context/auth-context';
import { playSuccessHaptic, showErrorToast } from '../services/feedback';
import { toPendingCode, usePendingCode, usePendingConfirmation } from '../store/pending-code';
import type { ApiMutation } from './use-api-mutation';

function useOpenSession(): (result: SignInResult) => Promise<void> {
  const { signIn } = useAuth();
  return async (result) => {
    await signIn(result);
    playSuccessHaptic();
  };
}

export function useRequestCode(): ApiMutation<CodeDelivery, CodeRequest> {
  return useMutation({
    mutationFn: requestCode,
    onSuccess(delivery, { phone }) {
      usePendingConfirmation.setState(null);
      usePendingCode.setState(toPendingCode(phone, delivery));
    },
  });
}

export function useVerifyCode(): ApiMutation<SignInResult, VerifyRequest> {
  return useMutation({
    mutationFn: verifyCode,
    onSuccess: useOpenSession(),
    onError(error) {
      if (error instanceof ApiError && error.code === 'ACCOUNT_CONFIRMATION_REQUIRED') {
        usePendingConfirmation.setState({
          confirmationToken: String(error.params.confirmationToken),
          remainingAttemptCount: Number(error.params.remainingAttemptCount),
        });
      }
    },
  });
}

export function useConfirmAccount(): ApiMutation<SignInResult, ConfirmAccountRequest> {
  return useMutation({ mutationFn: confirmAccount, onSuccess: useOpenSession() });
}

export function useStartNewAccount(confirmationToken: string): ApiMutation<SignInResult> {
  return useMutation({
    mutationFn: () => startNewAccount({ confirmationToken }),
    onSuccess: useOpenSession(),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
