import type {
  CodeDelivery,
  CodeRequest,
  Session,
  VerifyRequest,
} from '@holgabun/contracts/identity/auth';
import { addDuration, SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { useMutation } from '@tanstack/react-query';
import { requestCode, verifyCode } from '../api/auth';
import { useAuth } from '../context/auth-context';
import { playSuccessHaptic } from '../services/feedback';
import { usePendingCode } from '../store/pending-code';
import { getServerNow } from '../store/server-time';
import type { ApiMutation } from './use-api-mutation';

export function useRequestCode(): ApiMutation<CodeDelivery, CodeRequest> {
  return useMutation({
    mutationFn: requestCode,
    onSuccess({ expiresInSeconds, resendInSeconds }, { phone }) {
      usePendingCode.setState({
        phone,
        expiresAt: addDuration(getServerNow(), expiresInSeconds * SECOND_MS),
        resendAt: addDuration(getServerNow(), resendInSeconds * SECOND_MS),
      });
    },
  });
}

export function useVerifyCode(): ApiMutation<Session, VerifyRequest> {
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: verifyCode,
    async onSuccess(session) {
      await signIn(session);
      playSuccessHaptic();
    },
  });
}
