import type {
  ConstructionReportDetail,
  CreateConstructionReportRequest,
} from '@holgabun/contracts/construction/construction';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createConstructionReport, getConstructionReport } from '../api/construction';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useConstructionReport(id: string): UseQueryResult<ConstructionReportDetail> {
  return useQuery({
    queryKey: ['construction_report', id],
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
    onSuccess: (report) => queryClient.setQueryData(['construction_report', report.id], report),
  });
}
