import type {
  Settlement,
  SettlementDetail,
  SettlementLink,
} from '@holgabun/contracts/billing/settlements';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson } from './client';
import { partnerKeys } from './partners';

export const settlementKeys = {
  list: [partnerKeys.root, 'settlements'],
  getDetailKey: (id: string) => [partnerKeys.root, 'settlement', id],
};

export function listSettlements(cursor?: string): Promise<Page<Settlement>> {
  return getJson('/partner/settlements', { cursor });
}

export function getSettlement(id: string): Promise<SettlementDetail> {
  return getJson(`/partner/settlements/${id}`);
}

export function getSettlementExportLink(id: string): Promise<SettlementLink> {
  return getJson(`/partner/settlements/${id}/export-link`);
}
