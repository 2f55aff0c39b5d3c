import type {
  CreateKeywordAlertRequest,
  KeywordAlert,
} from '@holgabun/contracts/share/keyword-alerts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  createKeywordAlert,
  deleteKeywordAlert,
  keywordAlertKeys,
  listKeywordAlerts,
} from '../api/keyword-alerts';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

/** The maximum number of alerts fits in one page. */
export function useKeywordAlerts(): UseQueryResult<KeywordAlert[]> {
  return useQuery({
    queryKey: keywordAlertKeys.list,
    queryFn: async () => (await listKeywordAlerts()).items,
  });
}

export function useCreateKeywordAlert(): ApiMutation<KeywordAlert, CreateKeywordAlertRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createKeywordAlert,
    invalidates: [keywordAlertKeys.root],
    successMessage: t('share.alerts.added'),
    hasInlineError: true,
  });
}

export function useDeleteKeywordAlert(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteKeywordAlert(id),
    invalidates: [keywordAlertKeys.root],
    successMessage: t('share.alerts.deleted'),
  });
}
