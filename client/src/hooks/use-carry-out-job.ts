import type { CarryOutJob } from '@holgabun/contracts/carry-out';
import type { Quote, QuoteTerms } from '@holgabun/contracts/quotes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelJob,
  completeJob,
  createQuote,
  getCarryOutJob,
  startJob,
  updateQuote,
  withdrawQuote,
} from '../api/carry-out';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = ['carry_out_job', 'partner'];

export function useCarryOutJob(id: string): UseQueryResult<CarryOutJob> {
  return useQuery({ queryKey: ['carry_out_job', id], queryFn: () => getCarryOutJob(id) });
}

export function useSaveQuote({ id, quote }: CarryOutJob): ApiMutation<Quote, QuoteTerms> {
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

export function useStartJob(id: string): ApiMutation<CarryOutJob> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => startJob(id),
    invalidates,
    successMessage: t('carryOut.job.startSucceeded'),
  });
}

export function useCompleteJob(id: string): ApiMutation<CarryOutJob, string[]> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (photoIds) => completeJob(id, photoIds),
    invalidates,
    successMessage: t('carryOut.job.completeSucceeded'),
    hasInlineError: true,
  });
}

export function useCancelJob(id: string): ApiMutation<CarryOutJob, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason) => cancelJob(id, reason),
    invalidates,
    successMessage: t('carryOut.cancel.succeeded'),
    hasInlineError: true,
  });
}
