import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AlreadySavedError,
  getErrorMessage,
  hasErrorCode,
  isOutcomeUnknown,
} from '../api/api-error';
import { clearMemoryKeys } from '../api/idempotency';
import { invalidateRecords } from '../api/query-cache';
import { showErrorToast, showSuccessToast } from '../services/feedback';
import { useConfirm } from './use-confirm';

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

interface ApiMutationOptions<Result, Variables> {
  /** Resolves to the response of one request. */
  mutationFn: (variables: Variables) => Promise<Result>;
  /** The first elements of the query keys to refetch. Home and Activity are always refetched. */
  invalidates?: readonly string[];
  successMessage?: string;
  onSuccess?: (result: Result, variables: Variables) => unknown;
  /** Set it when the screen shows the error itself. Otherwise a toast does. */
  hasInlineError?: boolean;
}

function isCacheOutdated(error: Error): boolean {
  return (
    isOutcomeUnknown(error) ||
    hasErrorCode(
      error,
      'IDEMPOTENCY_KEY_REUSED',
      'INVALID_STATUS_TRANSITION',
      'NOT_FOUND',
      'OFFER_CHANGED',
    )
  );
}

/**
 * The mutation stays pending until the queries on screen are refetched. When an earlier attempt
 * with other input was saved, the user can choose to have it succeed with that attempt's result.
 */
export function useApiMutation<Result, Variables = void>(
  options: ApiMutationOptions<Result, Variables>,
): ApiMutation<Result, Variables> {
  const { mutationFn, invalidates = [], successMessage, onSuccess, hasInlineError } = options;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const hasFailedRef = useRef(false);

  // A control that is shown again later starts a new request.
  useEffect(
    () => () => {
      if (hasFailedRef.current) {
        clearMemoryKeys();
      }
    },
    [],
  );

  function confirmSavedResult(): Promise<boolean> {
    return confirm({
      title: t('common.alreadySaved.title'),
      message: t('common.alreadySaved.message'),
      confirmLabel: t('common.alreadySaved.showSaved'),
      cancelLabel: t('common.alreadySaved.keepEditing'),
    });
  }

  async function sendMutation(variables: Variables): Promise<Result> {
    try {
      const result = await mutationFn(variables);
      if (successMessage) {
        showSuccessToast(successMessage);
      }
      return result;
    } catch (error) {
      if (error instanceof AlreadySavedError && (await confirmSavedResult())) {
        return error.savedResult;
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: sendMutation,
    async onSuccess(result, variables) {
      hasFailedRef.current = false;
      // This write may have undone an earlier one, whose key would now return an outdated result.
      clearMemoryKeys();
      await onSuccess?.(result, variables);
      await invalidateRecords(queryClient, invalidates);
    },
    onError(error) {
      hasFailedRef.current = true;
      if (!hasInlineError) {
        showErrorToast(getErrorMessage(error));
      }
      if (isCacheOutdated(error)) {
        void invalidateRecords(queryClient, invalidates);
      }
    },
  });
}
