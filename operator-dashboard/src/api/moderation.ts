import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type {
  OperatorContentReport,
  OperatorContentReportQuery,
} from '@holgabun/contracts/aggregation/moderation';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type {
  CreateProhibitedTermRequest,
  ProhibitedTerm,
} from '@holgabun/contracts/share/prohibited-terms';
import { deleteJson, getJson, postIdempotentJson, postJson } from './http-client';

export function listContentReports(
  query: OperatorContentReportQuery,
): Promise<Page<OperatorContentReport>> {
  return getJson('/content-reports', query);
}

export function getContentReport(id: string): Promise<OperatorContentReport> {
  return getJson(`/content-reports/${id}`);
}

export function resolveContentReport(id: string): Promise<OperatorContentReport> {
  return postJson(`/content-reports/${id}/resolve`);
}

export function dismissContentReport(id: string): Promise<OperatorContentReport> {
  return postJson(`/content-reports/${id}/dismiss`);
}

export function removeSharePost(id: string, request: ReasonRequest): Promise<void> {
  return postJson(`/share-posts/${id}/remove`, request);
}

export function removeChatMessage(id: string): Promise<void> {
  return postJson(`/chat-messages/${id}/remove`);
}

export function removeReview(id: string): Promise<void> {
  return postJson(`/reviews/${id}/remove`);
}

export function listProhibitedTerms(query: PageQuery): Promise<Page<ProhibitedTerm>> {
  return getJson('/prohibited-terms', query);
}

export function createProhibitedTerm(
  request: CreateProhibitedTermRequest,
  idempotencyKey: string,
): Promise<ProhibitedTerm> {
  return postIdempotentJson('/prohibited-terms', request, idempotencyKey);
}

export function deleteProhibitedTerm(id: string): Promise<void> {
  return deleteJson(`/prohibited-terms/${id}`);
}
