import type { DeletionSummary } from '@holgabun/contracts/aggregation/account-deletion';
import type { User } from '@holgabun/contracts/identity/users';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode, isOutcomeUnknown } from '../api/api-error';
import {
  deleteAccount,
  deletionSummaryKeys,
  exportPersonalData,
  getDeletionSummary,
} from '../api/privacy';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { useAccountStore, useAuth } from '../context/auth-context';
import { useDeviceServices } from '../context/device-services-context';
import { showErrorToast, showSuccessToast } from '../services/feedback';
import { setDeletionPending } from '../store/pending-deletion';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const EXPORT_FILE_NAME = 'holgabun-my-data.json';

/** It is never cached, so that the user does not confirm an earlier visit's refund. */
export function useDeletionSummary(): UseQueryResult<DeletionSummary> {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: deletionSummaryKeys.detail,
    queryFn: getDeletionSummary,
    gcTime: 0,
  });
}

/** Unlike `useApiMutation`, it refetches nothing, because the session has ended. */
export function useDeleteAccount(): ApiMutation<User> {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const store = useAccountStore();
  return useMutation({
    async mutationFn() {
      // A session that has already ended fails here, so that its 401 is not interpreted as a
      // deletion.
      await getDeletionSummary();
      setDeletionPending(store, true);
      try {
        return await deleteAccount();
      } catch (error) {
        if (isOutcomeUnknown(error)) {
          // If the account was deleted, this request gets a 401.
          await getDeletionSummary();
        } else {
          setDeletionPending(store, false);
        }
        throw error;
      }
    },
    async onSuccess() {
      await signOut();
      showSuccessToast(t('privacy.deletion.success'));
    },
    onError(error) {
      // `AuthProvider` reports why a session ended.
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) {
        showErrorToast(getErrorMessage(error));
      }
    },
  });
}

export function useDownloadPersonalData(): ApiMutation<void> {
  const { fileSharing } = useDeviceServices();
  return useApiMutation({
    async mutationFn() {
      const personalData = await exportPersonalData();
      await fileSharing.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(personalData, null, 2));
    },
  });
}
