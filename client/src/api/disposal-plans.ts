import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  CarryOutAccess,
  CheckOffRequest,
  CreatePlanRequest,
  DisposalPlan,
  MoveDeadlineRequest,
  OfferLineRequest,
  RecordPlan,
} from '@holgabun/contracts/disposal-plans/plans';
import type {
  ItemMatch,
  PlanProposal,
  PlanProposalQuery,
} from '@holgabun/contracts/disposal-plans/proposals';
import { getJson, patchJson, postJson } from './client';

export const planKeys = {
  root: 'disposal_plan',
  details: ['disposal_plan', 'detail'],
  getDetailKey: (id: string) => ['disposal_plan', 'detail', id],
  getRecordKey: (recordId: string) => ['disposal_plan', 'record', recordId],
  getProposalKey: (query: PlanProposalQuery | undefined) => ['plan_proposal', query],
};

export async function matchItemList(text: string): Promise<ItemMatch[]> {
  const { items } = await getJson<Page<ItemMatch>>('/disposal-plans/item-matches', { text });
  return items;
}

export function getPlanProposal(query: PlanProposalQuery): Promise<PlanProposal> {
  return getJson('/disposal-plans/proposal', { ...query, entryIds: query.entryIds.join() });
}

export function getPlan(id: string): Promise<DisposalPlan> {
  return getJson(`/disposal-plans/${id}`);
}

export function getRecordPlan(recordId: string): Promise<RecordPlan> {
  return getJson(`/disposal-plans/by-record/${recordId}`);
}

export function createPlan(request: CreatePlanRequest): Promise<DisposalPlan> {
  return postJson('/disposal-plans', request);
}

export function offerOrderLine(request: OfferLineRequest): Promise<DisposalPlan> {
  return postJson('/disposal-plans/line-offers', request);
}

export function movePlanDeadline(id: string, request: MoveDeadlineRequest): Promise<DisposalPlan> {
  return patchJson(`/disposal-plans/${id}`, request);
}

export function checkOffPlanItem(id: string, request: CheckOffRequest): Promise<DisposalPlan> {
  return patchJson(`/disposal-plans/${id}/checklist`, request);
}

export function requestPlanCarryOut(id: string, access: CarryOutAccess): Promise<DisposalPlan> {
  return postJson(`/disposal-plans/${id}/carry-out`, access);
}

export function cancelPlan(id: string): Promise<DisposalPlan> {
  return postJson(`/disposal-plans/${id}/cancel`);
}
