import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type {
  OperatorContentReport,
  OperatorContentReportQuery,
} from '@holgabun/contracts/aggregation/moderation';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson, postJson } from './http-client';

export function listContentReports(
  query: OperatorContentReportQuery,
): Promise<Page<OperatorContentReport>> {
  return getJson('/content-reports', query);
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
