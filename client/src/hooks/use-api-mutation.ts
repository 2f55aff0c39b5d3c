import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage, hasErrorCode } from '../api/api-error';
import { invalidateRecords } from '../api/query-cache';
import { showErrorToast, showSuccessToast } from '../services/feedback';

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

interface ApiMutationOptions<Result, Variables> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** The first elements of the query keys to refetch. Home and Activity are always refetched. */
  invalidates?: readonly string[];
  successMessage?: string;
  onSuccess?: (result: Result, variables: Variables) => unknown;
  /** Set it when the screen shows the error itself. Otherwise a toast does. */
  hasInlineError?: boolean;
}

/** The mutation stays pending until the queries on screen are refetched. */
export function useApiMutation<Result, Variables = void>(
  options: ApiMutationOptions<Result, Variables>,
): ApiMutation<Result, Variables> {
  const { mutationFn, invalidates = [], successMessage, onSuccess, hasInlineError } = options;
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables: Variables) => mutationFn(variables),
    async onSuccess(result, variables) {
      if (successMessage) {
        showSuccessToast(successMessage);
      }
      await onSuccess?.(result, variables);
      await invalidateRecords(queryClient, invalidates);
    },
    onError(error) {
      if (!hasInlineError) {
        showErrorToast(getErrorMessage(error));
      }
      // These errors mean that the record on screen may be out of date.
      if (
        hasErrorCode(
          error,
          'INVALID_STATUS_TRANSITION',
          'NOT_FOUND',
          'OFFER_CHANGED',
          'REQUEST_TIMEOUT',
        )
      ) {
        void invalidateRecords(queryClient, invalidates);
      }
    },
  });
}
