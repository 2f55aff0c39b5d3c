import type {
  CreateSettlementRequest,
  Settlement,
  SettlementBalance,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { getFile, getJson, postJsonOnce } from './http-client';

export type BalanceRow = SettlementBalance & { id: string };

export async function listBalances(query: PageQuery): Promise<Page<BalanceRow>> {
  const page = await getJson<Page<SettlementBalance>>('/settlements/balances', query);
  return { ...page, items: page.items.map((balance) => ({ ...balance, id: balance.partnerId })) };
}

export function exportBalances(): Promise<Blob> {
  return getFile('/settlements/export');
}

export function listSettlements(query: PageQuery): Promise<Page<Settlement>> {
  return getJson('/settlements', query);
}

export function createSettlement(
  request: CreateSettlementRequest,
  idempotencyKey: string,
): Promise<Settlement> {
  return postJsonOnce('/settlements', request, idempotencyKey);
}
