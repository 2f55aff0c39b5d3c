import type { DeletionRequest, DeletionRequestQuery } from '@holgabun/contracts/account-deletion';
import type { Page } from '@holgabun/contracts/pagination';
import { getJson } from './http-client';

export function listDeletionRequests(query: DeletionRequestQuery): Promise<Page<DeletionRequest>> {
  return getJson('/deletion-requests', query);
}
