import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type { SanctionAction, SanctionHistory } from '@holgabun/contracts/identity/user-sanctions';
import { getJson, postIdempotentJson } from './http-client';

export function getSanctionHistory(userId: string): Promise<SanctionHistory> {
  return getJson(`/users/${userId}/sanctions`);
}

export function applySanction(
  userId: string,
  action: SanctionAction,
  request: ReasonRequest,
  idempotencyKey: string,
): Promise<SanctionHistory> {
  return postIdempotentJson(`/users/${userId}/${action}`, request, idempotencyKey);
}
