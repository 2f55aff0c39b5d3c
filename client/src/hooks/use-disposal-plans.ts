import {
  type CarryOutAccess,
  type CheckOffRequest,
  type CreatePlanRequest,
  type DisposalPlan,
  type MoveDeadlineRequest,
  type OfferLineRequest,
  PLAN_RECORD_TYPES,
} from '@holgabun/contracts/disposal-plans/plans';
import type { PlanProposal, PlanProposalQuery } from '@holgabun/contracts/disposal-plans/proposals';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelPlan,
  checkOffPlanItem,
  createPlan,
  getPlan,
  getPlanProposal,
  getRecordPlan,
  movePlanDeadline,
  offerOrderLine,
  planKeys,
  requestPlanCarryOut,
} from '../api/disposal-plans';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

/** A change to a plan can change any of its records. */
const AFFECTED_KEY_ROOTS = [planKeys.root, ...PLAN_RECORD_TYPES];

export function usePlan(id: string): UseQueryResult<DisposalPlan> {
  return useQuery({ queryKey: planKeys.getDetailKey(id), queryFn: () => getPlan(id) });
}

/** The active plan that `recordId` belongs to, or null. */
export function useActivePlanOfRecord(
  recordId: string,
  isEnabled = true,
): UseQueryResult<DisposalPlan | null> {
  return useQuery({
    queryKey: planKeys.getRecordKey(recordId),
    queryFn: () => getRecordPlan(recordId),
    select: ({ plan }) => (plan?.status === 'active' ? plan : null),
    enabled: isEnabled,
  });
}

function isProposalFor(proposal: PlanProposal, query: PlanProposalQuery): boolean {
  return (
    proposal.addressId === query.addressId &&
    proposal.deadlineDate === query.deadlineDate &&
    query.entryIds.every((id) => proposal.entries.some((entry) => entry.entryId === id))
  );
}

export function usePlanProposal(
  query: PlanProposalQuery | undefined,
): UseQueryResult<PlanProposal> {
  return useQuery({
    queryKey: planKeys.getProposalKey(query),
    queryFn: query ? () => getPlanProposal(query) : skipToken,
    // Removing an item keeps the others on screen while the shorter list is proposed again.
    placeholderData: (previous) =>
      previous && query && isProposalFor(previous, query) ? previous : undefined,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useCreatePlan(): ApiMutation<DisposalPlan, CreatePlanRequest> {
  return useApiMutation({
    mutationFn: createPlan,
    invalidates: AFFECTED_KEY_ROOTS,
    hasInlineError: true,
  });
}

export function useOfferLine(request: OfferLineRequest): ApiMutation<DisposalPlan> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => offerOrderLine(request),
    invalidates: AFFECTED_KEY_ROOTS,
    successMessage: t('plans.lineOffer.done'),
  });
}

export function useMoveDeadline(id: string): ApiMutation<DisposalPlan, MoveDeadlineRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request: MoveDeadlineRequest) => movePlanDeadline(id, request),
    invalidates: AFFECTED_KEY_ROOTS,
    successMessage: t('plans.move.done'),
    hasInlineError: true,
  });
}

export function useCheckOffItem(id: string): ApiMutation<DisposalPlan, CheckOffRequest> {
  return useApiMutation({
    mutationFn: (request: CheckOffRequest) => checkOffPlanItem(id, request),
    invalidates: AFFECTED_KEY_ROOTS,
  });
}

export function useRequestPlanCarryOut(id: string): ApiMutation<DisposalPlan, CarryOutAccess> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (access: CarryOutAccess) => requestPlanCarryOut(id, access),
    invalidates: AFFECTED_KEY_ROOTS,
    successMessage: t('plans.carryOut.done'),
    hasInlineError: true,
  });
}

export function useCancelPlan(id: string): ApiMutation<DisposalPlan> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => cancelPlan(id),
    invalidates: AFFECTED_KEY_ROOTS,
    successMessage: t('plans.cancel.done'),
    hasInlineError: true,
  });
}
