import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type {
  OperatorPartnerDetail,
  OperatorPartnerQuery,
  RecordChecksRequest,
} from '@holgabun/contracts/partners/operator-partners';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { Partner } from '@holgabun/contracts/partners/partners';
import { getJson, patchJson, postJson } from './http-client';

export function listPartners(query: OperatorPartnerQuery): Promise<Page<Partner>> {
  return getJson('/partners', query);
}

export function getPartner(id: string): Promise<OperatorPartnerDetail> {
  return getJson(`/partners/${id}`);
}

/** Each request for this URL is written to the audit log. */
export function getPartnerDocumentUrl(partnerId: string, documentId: string): string {
  return `/operator/partners/${partnerId}/documents/${documentId}`;
}

export function recordPartnerChecks(
  id: string,
  request: RecordChecksRequest,
): Promise<OperatorPartnerDetail> {
  return patchJson(`/partners/${id}/verification`, request);
}

export function approvePartner(id: string): Promise<OperatorPartnerDetail> {
  return postJson(`/partners/${id}/approve`);
}

export function rejectPartner(id: string, request: ReasonRequest): Promise<OperatorPartnerDetail> {
  return postJson(`/partners/${id}/reject`, request);
}

export function suspendPartner(id: string, request: ReasonRequest): Promise<OperatorPartnerDetail> {
  return postJson(`/partners/${id}/suspend`, request);
}

export function reinstatePartner(id: string): Promise<OperatorPartnerDetail> {
  return postJson(`/partners/${id}/reinstate`);
}

export function approvePartnerChange(id: string, changeId: string): Promise<OperatorPartnerDetail> {
  return postJson(`/partners/${id}/changes/${changeId}/approve`);
}

export function rejectPartnerChange(
  id: string,
  changeId: string,
  request: ReasonRequest,
): Promise<OperatorPartnerDetail> {
  return postJson(`/partners/${id}/changes/${changeId}/reject`, request);
}
