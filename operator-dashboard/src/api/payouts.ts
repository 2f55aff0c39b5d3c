import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { OperatorPayout, OperatorPayoutQuery } from '@holgabun/contracts/billing/payouts';
import { getJson, postJson } from './http-client';

export function listPayouts(query: OperatorPayoutQuery): Promise<Page<OperatorPayout>> {
  return getJson('/payouts', query);
}

export function resolvePayout(id: string, request: ReasonRequest): Promise<OperatorPayout> {
  return postJson(`/payouts/${id}/resolve`, request);
}
