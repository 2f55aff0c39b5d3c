import type {
  BlockedUser,
  ContentReport,
  CreateContentReportRequest,
} from '@holgabun/contracts/aggregation/moderation';
import type { Page } from '@holgabun/contracts/common/pagination';
import { deleteJson, getJson, postJson } from './client';

export const blockKeys = {
  root: 'blocks',
  list: ['blocks'],
};

export function createContentReport(request: CreateContentReportRequest): Promise<ContentReport> {
  return postJson('/content-reports', request);
}

export function listBlockedUsers(cursor?: string): Promise<Page<BlockedUser>> {
  return getJson('/blocks', { cursor });
}

export function blockUser(userId: string): Promise<BlockedUser> {
  return postJson('/blocks', { userId });
}

export function unblockUser(userId: string): Promise<void> {
  return deleteJson(`/blocks/${userId}`);
}
