import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson } from './client';

export const feeKeys = {
  getListKey: (districtCode?: string) => ['fee-items', districtCode],
};

export async function listFeeItems(districtCode: string): Promise<FeeItem[]> {
  const { items } = await getJson<Page<FeeItem>>('/fee-items', { districtCode });
  return items;
}
