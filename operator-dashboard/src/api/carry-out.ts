import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type {
  ApproveClaimRequest,
  OperatorCarryOut,
  OperatorCarryOutDetail,
  OperatorCarryOutQuery,
  OperatorClaim,
  OperatorClaimDetail,
  OperatorClaimQuery,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson, postJson } from './http-client';

export function listCarryOuts(query: OperatorCarryOutQuery): Promise<Page<OperatorCarryOut>> {
  return getJson('/carry-out', query);
}

export function getCarryOut(id: string): Promise<OperatorCarryOutDetail> {
  return getJson(`/carry-out/${id}`);
}

export function cancelCarryOut(id: string, request: ReasonRequest): Promise<OperatorCarryOut> {
  return postJson(`/carry-out/${id}/cancel`, request);
}

export function listClaims(query: OperatorClaimQuery): Promise<Page<OperatorClaim>> {
  return getJson('/claims', query);
}

export function getClaim(id: string): Promise<OperatorClaimDetail> {
  return getJson(`/claims/${id}`);
}

export function approveClaim(id: string, request: ApproveClaimRequest): Promise<OperatorClaim> {
  return postJson(`/claims/${id}/approve`, request);
}

export function rejectClaim(id: string, request: ReasonRequest): Promise<OperatorClaim> {
  return postJson(`/claims/${id}/reject`, request);
}

export function reopenClaim(id: string, request: ReasonRequest): Promise<OperatorClaim> {
  return postJson(`/claims/${id}/reopen`, request);
}

export function compensatePartner(id: string, request: ReasonRequest): Promise<OperatorClaim> {
  return postJson(`/claims/${id}/compensate`, request);
}
