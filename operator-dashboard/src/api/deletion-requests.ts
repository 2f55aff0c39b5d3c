import type {
  DeletionRequest,
  DeletionRequestQuery,
} from '@holgabun/contracts/aggregation/account-deletion';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson } from './http-client';

export function listDeletionRequests(query: DeletionRequestQuery): Promise<Page<DeletionRequest>> {
  return getJson('/deletion-requests', query);
}
