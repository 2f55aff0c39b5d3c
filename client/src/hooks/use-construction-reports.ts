import type {
  ConstructionReportDetail,
  CreateConstructionReportRequest,
} from '@holgabun/contracts/construction/construction';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  constructionReportKeys,
  createConstructionReport,
  getConstructionReport,
  withdrawConstructionReport,
} from '../api/construction';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useConstructionReport(id: string): UseQueryResult<ConstructionReportDetail> {
  return useQuery({
    queryKey: constructionReportKeys.getDetailKey(id),
    queryFn: () => getConstructionReport(id),
  });
}

export function useCreateConstructionReport(): ApiMutation<
  ConstructionReportDetail,
  CreateConstructionReportRequest
> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: createConstructionReport,
    successMessage: t('construction.filed'),
    hasInlineError: true,
    onSuccess: (report) =>
      queryClient.setQueryData(constructionReportKeys.getDetailKey(report.id), report),
  });
}

export function useWithdrawConstructionReport(id: string): ApiMutation<ConstructionReportDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => withdrawConstructionReport(id),
    invalidates: [constructionReportKeys.root],
    successMessage: t('construction.withdraw.done'),
  });
}
