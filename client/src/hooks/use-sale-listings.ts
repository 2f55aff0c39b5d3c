import type { CreateReviewRequest, Review } from '@holgabun/contracts/reviews';
import type { Bid, CreateSaleListingRequest, SaleListingDetail } from '@holgabun/contracts/sales';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  acceptBid,
  answerPrice,
  cancelSaleListing,
  createSaleListing,
  getSaleListing,
  type PriceAnswer,
  reviewSale,
} from '../api/sales';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = ['sale_listing'];

export function useSaleListing(id: string): UseQueryResult<SaleListingDetail> {
  return useQuery({ queryKey: ['sale_listing', id], queryFn: () => getSaleListing(id) });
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

export function useAnswerPrice(
  id: string,
  amountKrw: number,
): ApiMutation<SaleListingDetail, PriceAnswer> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (answer) => answerPrice(id, answer, amountKrw),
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
