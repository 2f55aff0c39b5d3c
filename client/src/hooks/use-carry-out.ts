import type {
  CarryOut,
  CarryOutDetail,
  CreateCarryOutRequest,
  UpdateCarryOutRequest,
} from '@holgabun/contracts/carry-out/carry-out';
import type {
  Claim,
  DisputeRequest,
  PriceClaimRequest,
} from '@holgabun/contracts/carry-out/carry-out-claims';
import type { ExtraCharge } from '@holgabun/contracts/carry-out/booking-changes';
import type { Quote } from '@holgabun/contracts/carry-out/quotes';
import type { CreateReviewRequest, Review } from '@holgabun/contracts/partners/reviews';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelCarryOut,
  carryOutKeys,
  confirmCarryOut,
  createCarryOut,
  createDispute,
  createPriceClaim,
  declineExtraCharge,
  getCarryOut,
  listQuotes,
  reportNoShow,
  reviewCarryOut,
  selectQuote,
  updateCarryOut,
} from '../api/carry-out';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

// A payment that fails raises no event, so the request is polled while one is pending.
const PENDING_PAYMENT_POLL_INTERVAL_MS = 5 * SECOND_MS;
const invalidates = [carryOutKeys.root];

export function useCarryOut(id: string): UseQueryResult<CarryOutDetail> {
  return useQuery({
    queryKey: carryOutKeys.getDetailKey(id),
    queryFn: () => getCarryOut(id),
    refetchInterval: ({ state }) =>
      state.data?.hasPendingPayment && PENDING_PAYMENT_POLL_INTERVAL_MS,
  });
}

export function useQuotes(requestId: string): PagedQuery<Quote> {
  return usePagedQuery({
    queryKey: carryOutKeys.getQuotesKey(requestId),
    fetchPage: (cursor) => listQuotes(requestId, cursor),
  });
}

export function useCreateCarryOut(): ApiMutation<CarryOut, CreateCarryOutRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createCarryOut,
    invalidates,
    successMessage: t('carryOut.form.submitted'),
    hasInlineError: true,
  });
}

export function useSelectQuote(): ApiMutation<Quote, string> {
  return useApiMutation({ mutationFn: selectQuote, invalidates });
}

export function useCancelCarryOut(id: string): ApiMutation<CarryOutDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => cancelCarryOut(id),
    invalidates,
    successMessage: t('carryOut.cancel.succeeded'),
  });
}

export function useReportNoShow(id: string): ApiMutation<CarryOutDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => reportNoShow(id),
    invalidates,
    successMessage: t('carryOut.cancel.succeeded'),
  });
}

export function useConfirmCarryOut(id: string): ApiMutation<CarryOutDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => confirmCarryOut(id),
    invalidates,
    successMessage: t('carryOut.confirm.succeeded'),
  });
}

export function useReviewCarryOut(id: string): ApiMutation<Review, CreateReviewRequest> {
  return useApiMutation({
    mutationFn: (review) => reviewCarryOut(id, review),
    invalidates,
    hasInlineError: true,
  });
}

export function useCreatePriceClaim(id: string): ApiMutation<Claim, PriceClaimRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (claim) => createPriceClaim(id, claim),
    invalidates,
    successMessage: t('carryOut.claims.submitted'),
    hasInlineError: true,
  });
}

export function useCreateDispute(id: string): ApiMutation<Claim, DisputeRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (dispute) => createDispute(id, dispute),
    invalidates,
    successMessage: t('carryOut.claims.submitted'),
    hasInlineError: true,
  });
}

export function useUpdateCarryOut(id: string): ApiMutation<CarryOutDetail, UpdateCarryOutRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => updateCarryOut(id, request),
    invalidates,
    successMessage: t('common.saved'),
    hasInlineError: true,
  });
}

export function useDeclineExtraCharge(charge: ExtraCharge): ApiMutation<CarryOutDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => declineExtraCharge(charge),
    invalidates,
    successMessage: t('carryOut.extraCharge.declined'),
  });
}
