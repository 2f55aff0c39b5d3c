import type {
  Bid,
  PlaceBidRequest,
  ProposePriceRequest,
  SaleAssignment,
  ScheduleCollectionRequest,
} from '@holgabun/contracts/sales/sales';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { partnerKeys } from '../api/partners';
import {
  collectSaleItem,
  getSaleAssignment,
  placeBid,
  proposePrice,
  releaseSaleAssignment,
  saleAssignmentKeys,
  scheduleCollection,
  withdrawBid,
  withdrawPrice,
} from '../api/sales';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = [saleAssignmentKeys.root, partnerKeys.root];

export function useSaleAssignment(id: string): UseQueryResult<SaleAssignment> {
  return useQuery({
    queryKey: saleAssignmentKeys.getDetailKey(id),
    queryFn: () => getSaleAssignment(id),
  });
}

export function usePlaceBid(): ApiMutation<Bid, PlaceBidRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: placeBid,
    invalidates,
    successMessage: t('sales.job.bid.success'),
    hasInlineError: true,
  });
}

export function useWithdrawBid(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => withdrawBid(id),
    invalidates,
    successMessage: t('sales.job.withdraw.success'),
  });
}

export function useScheduleCollection(
  id: string,
): ApiMutation<SaleAssignment, ScheduleCollectionRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => scheduleCollection(id, request),
    invalidates,
    successMessage: t('sales.job.schedule.success'),
    hasInlineError: true,
  });
}

export function useProposePrice(id: string): ApiMutation<SaleAssignment, ProposePriceRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => proposePrice(id, request),
    invalidates,
    successMessage: t('sales.job.propose.success'),
    hasInlineError: true,
  });
}

export function useCollectSaleItem(id: string): ApiMutation<SaleAssignment> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => collectSaleItem(id),
    invalidates,
    successMessage: t('sales.job.collect.success'),
  });
}

export function useReleaseSaleAssignment(id: string): ApiMutation<SaleAssignment, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason) => releaseSaleAssignment(id, reason),
    invalidates,
    successMessage: t('sales.job.release.success'),
    hasInlineError: true,
  });
}

export function useWithdrawPrice(id: string): ApiMutation<SaleAssignment> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => withdrawPrice(id),
    invalidates,
    successMessage: t('sales.job.withdrawPrice.success'),
  });
}
