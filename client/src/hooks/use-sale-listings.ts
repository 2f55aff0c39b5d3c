import type { CreateReviewRequest, Review } from '@holgabun/contracts/partners/reviews';
import { getCurrentSaleStatus } from '@holgabun/contracts/sales/sale-rules';
import type {
  Bid,
  CreateSaleListingRequest,
  SaleListingDetail,
  ScheduleCollectionRequest,
} from '@holgabun/contracts/sales/sales';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  acceptBid,
  cancelSaleListing,
  createSaleListing,
  getSaleListing,
  type PriceDecision,
  replaceSalePartner,
  rescheduleSale,
  reviewSale,
  saleListingKeys,
  sendPriceDecision,
} from '../api/sales';
import { getServerNow } from '../store/server-time';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = [saleListingKeys.root];

const DEADLINE_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Only the server can tell how a listing ended, because a cached copy may lack the last bids. */
function hasPassedDeadline(listing: SaleListingDetail): boolean {
  const closesAt = new Date(listing.closesAt);
  return getCurrentSaleStatus({ ...listing, closesAt }, getServerNow()) !== listing.status;
}

export function useSaleListing(id: string): UseQueryResult<SaleListingDetail> {
  return useQuery({
    queryKey: saleListingKeys.getDetailKey(id),
    queryFn: () => getSaleListing(id),
    refetchInterval: ({ state }) =>
      state.data && hasPassedDeadline(state.data) ? DEADLINE_POLL_INTERVAL_MS : false,
  });
}

export function useCreateSaleListing(): ApiMutation<SaleListingDetail, CreateSaleListingRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createSaleListing,
    successMessage: t('sales.form.success'),
    hasInlineError: true,
  });
}

export function useCancelSaleListing(id: string): ApiMutation<SaleListingDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => cancelSaleListing(id),
    invalidates,
    successMessage: t('sales.cancel.success'),
  });
}

export function useAcceptBid(): ApiMutation<SaleListingDetail, Bid> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: acceptBid,
    invalidates,
    successMessage: t('sales.bids.success'),
  });
}

export function useSendPriceDecision(
  id: string,
  amountKrw: number,
): ApiMutation<SaleListingDetail, PriceDecision> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (decision) => sendPriceDecision(id, decision, amountKrw),
    invalidates,
    successMessage: t('sales.proposal.success'),
  });
}

export function useReviewSale(id: string): ApiMutation<Review, CreateReviewRequest> {
  return useApiMutation({
    mutationFn: (request) => reviewSale(id, request),
    invalidates,
    hasInlineError: true,
  });
}

export function useRescheduleSale(
  id: string,
): ApiMutation<SaleListingDetail, ScheduleCollectionRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => rescheduleSale(id, request),
    invalidates,
    successMessage: t('sales.job.schedule.success'),
    hasInlineError: true,
  });
}

export function useReplaceSalePartner(id: string): ApiMutation<SaleListingDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => replaceSalePartner(id),
    invalidates,
    successMessage: t('sales.replacePartner.success'),
  });
}
