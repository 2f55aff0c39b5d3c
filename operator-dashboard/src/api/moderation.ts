import type { ReasonRequest } from '@holgabun/contracts/fields';
import type {
  OperatorContentReport,
  OperatorContentReportQuery,
} from '@holgabun/contracts/moderation';
import type { Page } from '@holgabun/contracts/pagination';
import { getJson, sendPost } from './http-client';

export function listContentReports(
  query: OperatorContentReportQuery,
): Promise<Page<OperatorContentReport>> {
  return getJson('/content-reports', query);
}

export function resolveContentReport(id: string): Promise<OperatorContentReport> {
  return sendPost(`/content-reports/${id}/resolve`);
}

export function dismissContentReport(id: string): Promise<OperatorContentReport> {
  return sendPost(`/content-reports/${id}/dismiss`);
}

export function removeSharePost(id: string, request: ReasonRequest): Promise<void> {
  return sendPost(`/share-posts/${id}/remove`, request);
}

export function removeChatMessage(id: string): Promise<void> {
  return sendPost(`/chat-messages/${id}/remove`);
}
