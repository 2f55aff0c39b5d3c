import type { FeeItem, FeeSearchResult } from '@holgabun/contracts/catalog/fees';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson } from './client';

export const feeKeys = {
  getListKey: (districtCode?: string) => ['fee-items', districtCode],
  getSearchKey: (districtCode: string | undefined, q: string) => [
    'fee-items',
    districtCode,
    'search',
    q,
  ],
};

export async function listFeeItems(districtCode: string): Promise<FeeItem[]> {
  const { items } = await getJson<Page<FeeItem>>('/fee-items', { districtCode });
  return items;
}

export function searchFeeItems(districtCode: string, q: string): Promise<FeeSearchResult> {
  return getJson('/fee-items/search', { districtCode, q });
}
