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

const ACTION_OPTIONS = { invalidates: ['carry_out_job', 'partner'] };
const FORM_OPTIONS = { ...ACTION_OPTIONS, hasInlineError: true };

export function useCarryOutJob(id: string): UseQueryResult<CarryOutJob> {
  return useQuery({ queryKey: ['carry_out_job', id], queryFn: () => getCarryOutJob(id) });
}

export function useSaveQuote({ id, quote }: CarryOutJob): ApiMutation<Quote, QuoteTerms> {
  const { t } = useTranslation();
  return useApiMutation({
    ...FORM_OPTIONS,
    mutationFn: (terms) =>
      quote ? updateQuote(quote.id, terms) : createQuote({ ...terms, requestId: id }),
    successMessage: t('carryOut.quote.sent'),
  });
}

export function useWithdrawQuote(): ApiMutation<unknown, string> {
  const { t } = useTranslation();
  return useApiMutation({
    ...ACTION_OPTIONS,
    mutationFn: withdrawQuote,
    successMessage: t('carryOut.quote.withdrawn'),
  });
}

export function useStartJob(): ApiMutation<CarryOutJob, string> {
  const { t } = useTranslation();
  return useApiMutation({
    ...ACTION_OPTIONS,
    mutationFn: startJob,
    successMessage: t('carryOut.job.startSucceeded'),
  });
}

export function useCompleteJob(id: string): ApiMutation<CarryOutJob, string[]> {
  const { t } = useTranslation();
  return useApiMutation({
    ...FORM_OPTIONS,
    mutationFn: (photoIds) => completeJob(id, photoIds),
    successMessage: t('carryOut.job.completeSucceeded'),
  });
}

export function useCancelJob(id: string): ApiMutation<CarryOutJob, string> {
  const { t } = useTranslation();
  return useApiMutation({
    ...FORM_OPTIONS,
    mutationFn: (reason) => cancelJob(id, reason),
    successMessage: t('carryOut.cancel.succeeded'),
  });
}
