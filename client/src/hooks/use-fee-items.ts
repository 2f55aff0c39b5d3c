import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { feeKeys, listFeeItems } from '../api/fees';

export function useFeeItems(districtCode: string | undefined): UseQueryResult<FeeItem[]> {
  return useQuery({
    queryKey: feeKeys.getListKey(districtCode),
    queryFn: districtCode ? () => listFeeItems(districtCode) : skipToken,
  });
}
