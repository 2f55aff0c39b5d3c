import type {
  Settlement,
  SettlementDetail,
  SettlementLink,
} from '@holgabun/contracts/billing/settlements';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import {
  getSettlement,
  getSettlementExportLink,
  listSettlements,
  settlementKeys,
} from '../api/settlements';
import { resolveApiUrl } from '../config/api-url';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useSettlements(): PagedQuery<Settlement> {
  return usePagedQuery({ queryKey: settlementKeys.list, fetchPage: listSettlements });
}

export function useSettlement(id: string): UseQueryResult<SettlementDetail> {
  return useQuery({ queryKey: settlementKeys.getDetailKey(id), queryFn: () => getSettlement(id) });
}

export function useExportSettlement(id: string): ApiMutation<SettlementLink> {
  return useApiMutation({
    mutationFn: () => getSettlementExportLink(id),
    onSuccess: ({ exportUrl }) => openURL(resolveApiUrl(exportUrl)),
  });
}
