import type {
  Bid,
  PlaceBidRequest,
  ProposePriceRequest,
  SaleJob,
  ScheduleCollectionRequest,
} from '@holgabun/contracts/sales';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  collectSaleItem,
  getSaleJob,
  placeBid,
  proposePrice,
  releaseSaleJob,
  scheduleCollection,
  withdrawBid,
} from '../api/sales';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = ['sale_job', 'partner'];

export function useSaleJob(id: string): UseQueryResult<SaleJob> {
  return useQuery({ queryKey: ['sale_job', id], queryFn: () => getSaleJob(id) });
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

export function useScheduleCollection(id: string): ApiMutation<SaleJob, ScheduleCollectionRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => scheduleCollection(id, request),
    invalidates,
    successMessage: t('sales.job.schedule.success'),
    hasInlineError: true,
  });
}

export function useProposePrice(id: string): ApiMutation<SaleJob, ProposePriceRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => proposePrice(id, request),
    invalidates,
    successMessage: t('sales.job.propose.success'),
    hasInlineError: true,
  });
}

export function useCollectSaleItem(id: string): ApiMutation<SaleJob> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => collectSaleItem(id),
    invalidates,
    successMessage: t('sales.job.collect.success'),
  });
}

export function useReleaseSaleJob(id: string): ApiMutation<SaleJob, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason) => releaseSaleJob(id, reason),
    invalidates,
    successMessage: t('sales.job.release.success'),
    hasInlineError: true,
  });
}
