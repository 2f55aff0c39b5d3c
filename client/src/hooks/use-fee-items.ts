import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { feeKeys, listFeeItems } from '../api/fees';
import { useSelectedAddress } from './use-selected-address';

export function useFeeItems(districtCode: string | undefined): UseQueryResult<FeeItem[]> {
  return useQuery({
    queryKey: feeKeys.getListKey(districtCode),
    queryFn: districtCode ? () => listFeeItems(districtCode) : skipToken,
  });
}

/** Requests the selected address's fee table while the record that names the district loads. */
export function useFeeTablePrefetch(isRecordPending: boolean): void {
  const { address } = useSelectedAddress();
  useFeeItems(isRecordPending ? address?.districtCode : undefined);
}
