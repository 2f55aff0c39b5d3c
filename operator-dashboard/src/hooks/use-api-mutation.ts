import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { translateError } from '../api/error-messages';
import { ApiError, hasErrorCode } from '../api/api-error';

const API_MUTATION_KEY = ['api'];

/** Without a response, the server may still have applied the write. */
function isCacheOutdated(error: Error): boolean {
  return (
    (error instanceof ApiError && !error.response) ||
    hasErrorCode(error, 'IDEMPOTENCY_KEY_REUSED') ||
    hasErrorCode(error, 'STALE_WRITE') ||
    hasErrorCode(error, 'INVALID_STATUS_TRANSITION')
  );
}

/** A write. It refetches every query on screen, because one change can move several lists and counts. */
export function useApiMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  successMessage?: string,
): UseMutationResult<Result, Error, Variables> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: API_MUTATION_KEY,
    mutationFn,
    onSuccess: async () => {
      await queryClient.invalidateQueries();
      if (successMessage) {
        toast.success(successMessage);
      }
    },
    onError: (error) => {
      // Someone else changed the record. The refetch can close its dialog, so a toast gives the reason.
      if (hasErrorCode(error, 'INVALID_STATUS_TRANSITION')) {
        toast.error(translateError(t, error));
      }
      if (isCacheOutdated(error)) {
        void queryClient.invalidateQueries();
      }
    },
  });
}

export function useIsMutationPending(): boolean {
  return useIsMutating({ mutationKey: API_MUTATION_KEY }) > 0;
}
