import type { CodeDelivery } from '@holgabun/contracts/identity/auth';
import type {
  Earning,
  EarningTotals,
  Job,
  JobBoardQuery,
  AssignmentState,
  PartnerStop,
} from '@holgabun/contracts/partners/job-board';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { PartnerDocumentType } from '@holgabun/contracts/partners/partner-rules';
import type {
  BusinessDetails,
  Partner,
  PartnerAccount,
  PartnerApplication,
  PartnerCoverage,
  PartnerDocument,
  PartnerProfile,
} from '@holgabun/contracts/partners/partners';
import type { Review } from '@holgabun/contracts/partners/reviews';
import { deleteJson, getJson, postForm, postJson, putJson } from './client';

export const partnerKeys = {
  root: 'partner',
  account: ['partner', 'account'],
  today: ['partner', 'today'],
  getProfileKey: (id: string) => ['partner', 'profile', id],
  getReviewsKey: (partnerId: string) => ['partner', 'reviews', partnerId],
  getJobBoardKey: (filters: object) => ['partner', 'job-board', filters],
  getAssignmentsKey: (state: string) => ['partner', 'jobs', state],
  getEarningsKey: (month: string) => ['partner', 'earnings', month],
  getEarningTotalsKey: (month: string) => ['partner', 'earning-totals', month],
};

export type JobFilters = Omit<JobBoardQuery, 'cursor' | 'limit'>;

export function getPartnerAccount(): Promise<PartnerAccount> {
  return getJson('/partner');
}

export function uploadPartnerDocument(
  type: PartnerDocumentType,
  formData: FormData,
): Promise<PartnerDocument> {
  return postForm(`/partner/documents/${type}`, formData);
}

export function requestIdentityCode(): Promise<CodeDelivery> {
  return postJson('/partner/identity-code');
}

export function submitApplication(application: PartnerApplication): Promise<Partner> {
  return postJson('/partner/application', application);
}

export function updateCoverage(coverage: PartnerCoverage): Promise<Partner> {
  return putJson('/partner/coverage', coverage);
}

export function submitBusinessChange(details: BusinessDetails): Promise<Partner> {
  return postJson('/partner/change', details);
}

export function withdrawBusinessChange(): Promise<Partner> {
  return deleteJson('/partner/change');
}

export function getPartnerProfile(id: string): Promise<PartnerProfile> {
  return getJson(`/partners/${id}`);
}

export function listReviews(partnerId: string, cursor?: string): Promise<Page<Review>> {
  return getJson(`/partners/${partnerId}/reviews`, { cursor });
}

export function listOpenJobs(filters: JobFilters, cursor?: string): Promise<Page<Job>> {
  return getJson('/partner/job-board', { ...filters, cursor });
}

export function listAssignments(state: AssignmentState, cursor?: string): Promise<Page<Job>> {
  return getJson('/partner/jobs', { state, cursor });
}

export function listTodayStops(cursor?: string): Promise<Page<PartnerStop>> {
  return getJson('/partner/today', { cursor });
}

export function listEarnings(month: string, cursor?: string): Promise<Page<Earning>> {
  return getJson('/partner/earnings', { month, cursor });
}

export function getEarningTotals(month: string): Promise<EarningTotals> {
  return getJson('/partner/earnings/totals', { month });
}
