import type { CarryOutAssignment, ThreadReference } from '@holgabun/contracts/carry-out/carry-out';
import type {
  CreateExtraChargeRequest,
  ExtraCharge,
} from '@holgabun/contracts/carry-out/booking-changes';
import type { DisputeRequest } from '@holgabun/contracts/carry-out/carry-out-claims';
import type { Quote, QuoteTerms } from '@holgabun/contracts/carry-out/quotes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelAssignment,
  carryOutAssignmentKeys,
  completeAssignment,
  createExtraCharge,
  createQuote,
  getCarryOutAssignment,
  openQuestionThread,
  respondToDispute,
  startAssignment,
  updateQuote,
  withdrawExtraCharge,
  withdrawQuote,
} from '../api/carry-out';
import { partnerKeys } from '../api/partners';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = [carryOutAssignmentKeys.root, partnerKeys.root];

export function useCarryOutAssignment(id: string): UseQueryResult<CarryOutAssignment> {
  return useQuery({
    queryKey: carryOutAssignmentKeys.getDetailKey(id),
    queryFn: () => getCarryOutAssignment(id),
  });
}

export function useSaveQuote({ id, quote }: CarryOutAssignment): ApiMutation<Quote, QuoteTerms> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (terms) =>
      quote ? updateQuote(quote.id, terms) : createQuote({ ...terms, requestId: id }),
    invalidates,
    successMessage: t('carryOut.quote.sent'),
    hasInlineError: true,
  });
}

export function useWithdrawQuote(id: string): ApiMutation<unknown> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => withdrawQuote(id),
    invalidates,
    successMessage: t('carryOut.quote.withdrawn'),
  });
}

export function useStartAssignment(id: string): ApiMutation<CarryOutAssignment> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => startAssignment(id),
    invalidates,
    successMessage: t('carryOut.job.startSucceeded'),
  });
}

export function useCompleteAssignment(id: string): ApiMutation<CarryOutAssignment, string[]> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (photoIds) => completeAssignment(id, photoIds),
    invalidates,
    successMessage: t('carryOut.job.completeSucceeded'),
    hasInlineError: true,
  });
}

export function useCancelAssignment(id: string): ApiMutation<CarryOutAssignment, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason) => cancelAssignment(id, reason),
    invalidates,
    successMessage: t('carryOut.cancel.succeeded'),
    hasInlineError: true,
  });
}

export function useOpenQuestionThread(id: string): ApiMutation<ThreadReference> {
  return useApiMutation({
    mutationFn: () => openQuestionThread(id),
  });
}

export function useCreateExtraCharge(
  id: string,
): ApiMutation<ExtraCharge, CreateExtraChargeRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (charge) => createExtraCharge(id, charge),
    invalidates,
    successMessage: t('carryOut.extraCharge.sent'),
    hasInlineError: true,
  });
}

export function useWithdrawExtraCharge(charge: ExtraCharge): ApiMutation<CarryOutAssignment> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => withdrawExtraCharge(charge),
    invalidates,
    successMessage: t('carryOut.extraCharge.withdrawn'),
  });
}

export function useRespondToDispute(id: string): ApiMutation<CarryOutAssignment, DisputeRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (response) => respondToDispute(id, response),
    invalidates,
    successMessage: t('carryOut.claims.submitted'),
    hasInlineError: true,
  });
}
