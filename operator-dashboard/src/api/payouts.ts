import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  OperatorPayout,
  OperatorPayoutDetail,
  OperatorPayoutQuery,
  ResolvePayoutRequest,
} from '@holgabun/contracts/billing/payouts';
import { getJson, postJson } from './http-client';

export function listPayouts(query: OperatorPayoutQuery): Promise<Page<OperatorPayout>> {
  return getJson('/payouts', query);
}

export function getPayout(id: string): Promise<OperatorPayoutDetail> {
  return getJson(`/payouts/${id}`);
}

export function resolvePayout(id: string, request: ResolvePayoutRequest): Promise<OperatorPayout> {
  return postJson(`/payouts/${id}/resolve`, request);
}
