import type { CodeDelivery } from '@holgabun/contracts/identity/auth';
import type {
  Earning,
  EarningTotals,
  Job,
  AssignmentState,
  PartnerStop,
} from '@holgabun/contracts/partners/job-board';
import type {
  BusinessDetails,
  Partner,
  PartnerAccount,
  PartnerApplication,
  PartnerCoverage,
  PartnerProfile,
} from '@holgabun/contracts/partners/partners';
import type { Review } from '@holgabun/contracts/partners/reviews';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  getEarningTotals,
  getPartnerAccount,
  getPartnerProfile,
  type JobFilters,
  listAssignments,
  listEarnings,
  listOpenJobs,
  listReviews,
  listTodayStops,
  partnerKeys,
  requestIdentityCode,
  submitApplication,
  submitBusinessChange,
  updateCoverage,
  withdrawBusinessChange,
} from '../api/partners';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

// A job that is taken or cancelled raises an event only for the partners who made an offer.
const JOB_BOARD_POLL_INTERVAL_MS = 20_000;

export function usePartnerAccount(): UseQueryResult<PartnerAccount> {
  return useQuery({ queryKey: partnerKeys.account, queryFn: getPartnerAccount });
}

export function usePartnerProfile(id: string): UseQueryResult<PartnerProfile> {
  return useQuery({
    queryKey: partnerKeys.getProfileKey(id),
    queryFn: () => getPartnerProfile(id),
  });
}

export function useReviews(partnerId: string): PagedQuery<Review> {
  return usePagedQuery({
    queryKey: partnerKeys.getReviewsKey(partnerId),
    fetchPage: (cursor) => listReviews(partnerId, cursor),
  });
}

export function useOpenJobs(filters: JobFilters): PagedQuery<Job> {
  return usePagedQuery({
    queryKey: partnerKeys.getJobBoardKey(filters),
    fetchPage: (cursor) => listOpenJobs(filters, cursor),
    refetchInterval: JOB_BOARD_POLL_INTERVAL_MS,
  });
}

export function useAssignments(state: AssignmentState): PagedQuery<Job> {
  return usePagedQuery({
    queryKey: partnerKeys.getAssignmentsKey(state),
    fetchPage: (cursor) => listAssignments(state, cursor),
  });
}

export function useTodayStops(): PagedQuery<PartnerStop> {
  return usePagedQuery({ queryKey: partnerKeys.today, fetchPage: listTodayStops });
}

export function useEarnings(month: string): PagedQuery<Earning> {
  return usePagedQuery({
    queryKey: partnerKeys.getEarningsKey(month),
    fetchPage: (cursor) => listEarnings(month, cursor),
  });
}

export function useEarningTotals(month: string): UseQueryResult<EarningTotals> {
  return useQuery({
    queryKey: partnerKeys.getEarningTotalsKey(month),
    queryFn: () => getEarningTotals(month),
  });
}

export function useRequestIdentityCode(): ApiMutation<CodeDelivery> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: requestIdentityCode,
    successMessage: t('partners.application.codeSent'),
  });
}

export function useSubmitApplication(): ApiMutation<Partner, PartnerApplication> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: submitApplication,
    invalidates: [partnerKeys.root],
    successMessage: t('partners.application.submitted'),
    hasInlineError: true,
  });
}

export function useUpdateCoverage(): ApiMutation<Partner, PartnerCoverage> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: updateCoverage,
    invalidates: [partnerKeys.root],
    successMessage: t('common.saved'),
    hasInlineError: true,
  });
}

export function useSubmitBusinessChange(): ApiMutation<Partner, BusinessDetails> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: submitBusinessChange,
    invalidates: [partnerKeys.root],
    successMessage: t('partners.application.submitted'),
    hasInlineError: true,
  });
}

export function useWithdrawBusinessChange(): ApiMutation<Partner> {
  return useApiMutation({
    mutationFn: withdrawBusinessChange,
    invalidates: [partnerKeys.root],
  });
}
