import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  OperatorSharePost,
  OperatorSharePostDetail,
  OperatorSharePostQuery,
} from '@holgabun/contracts/share/operator-share-posts';
import { getJson, postJson } from './http-client';

export function listSharePosts(query: OperatorSharePostQuery): Promise<Page<OperatorSharePost>> {
  return getJson('/share-posts', query);
}

export function getSharePost(id: string): Promise<OperatorSharePostDetail> {
  return getJson(`/share-posts/${id}`);
}

export function clearNoShow(requestId: string): Promise<void> {
  return postJson(`/pickup-requests/${requestId}/clear-no-show`);
}
