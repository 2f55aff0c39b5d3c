import type { DistrictProfile } from '@holgabun/contracts/districts/profiles';
import type { PutOutDateList } from '@holgabun/contracts/districts/put-out-dates';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  districtKeys,
  getDistrictProfile,
  listPutOutDates,
  type PutOutDateSource,
} from '../api/districts';

export function useDistrictProfile(
  districtCode: string | undefined,
): UseQueryResult<DistrictProfile> {
  return useQuery({
    queryKey: districtKeys.getProfileKey(districtCode),
    queryFn: districtCode ? () => getDistrictProfile(districtCode) : skipToken,
  });
}

/** Sends no request while the id in `source` is empty. */
export function usePutOutDates(source: PutOutDateSource): UseQueryResult<PutOutDateList> {
  return useQuery({
    queryKey: districtKeys.getPutOutDatesKey(source),
    queryFn: () => listPutOutDates(source),
    enabled: Object.values(source).every(Boolean),
  });
}
