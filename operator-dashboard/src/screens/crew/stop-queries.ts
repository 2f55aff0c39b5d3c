import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import { listLookupCandidates } from '@holgabun/contracts/collections/lookup';
import type { Stop, StopLookupResult } from '@holgabun/contracts/collections/stops';
import { HOUR_MS, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listStops, lookUpStops } from '../../api/collections';
import { getFeeTable } from '../../api/fees';
import { groupStops, type StopGroup } from './stop-groups';

const STOP_GROUPS_KEY = 'stopGroups';
const STOP_LOOKUP_KEY = 'stopLookup';
const LIST_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

/** The groups are fixed at each fetch, so that a recorded result does not reorder the cards. */
export function useStopGroups(districtCode: string): UseQueryResult<StopGroup[]> {
  return useQuery({
    queryKey: [STOP_GROUPS_KEY, districtCode],
    queryFn: async () => groupStops((await listStops(districtCode)).items),
    staleTime: LIST_REFETCH_INTERVAL_MS,
    refetchInterval: LIST_REFETCH_INTERVAL_MS,
  });
}

export function useStopLookup(districtCode: string, q: string): UseQueryResult<StopLookupResult> {
  return useQuery({
    queryKey: [STOP_LOOKUP_KEY, districtCode, q],
    queryFn: () => lookUpStops({ districtCode, q }),
    gcTime: 0,
    // The camera takes the focus while a result is being entered.
    refetchOnWindowFocus: false,
  });
}

export function useFeeRows(districtCode: string): UseQueryResult<FeeRow[]> {
  return useQuery({
    queryKey: ['crewFeeRows', districtCode],
    queryFn: async () => (await getFeeTable(districtCode)).items,
    staleTime: HOUR_MS,
  });
}

/** The offline lookup, over the cached list. */
export function lookUpLoadedStops(
  groups: StopGroup[],
  districtCode: string,
  q: string,
): StopLookupResult {
  const { lastDigits, exactNos, similarNos } = listLookupCandidates(q, [districtCode]);
  const stops = groups.flatMap((group) => group.stops);
  if (lastDigits) {
    return {
      matchType: 'last_digits',
      stops: stops.filter((stop) => stop.reservationNo.endsWith(lastDigits)),
    };
  }
  const exactStops = stops.filter((stop) => exactNos.includes(stop.reservationNo));
  return exactStops.length > 0
    ? { matchType: 'exact', stops: exactStops }
    : {
        matchType: 'similar',
        stops: stops.filter((stop) => similarNos.includes(stop.reservationNo)),
      };
}

export function replaceCachedStop(queryClient: QueryClient, newStop: Stop): void {
  const replaceStop = (stops: Stop[]): Stop[] =>
    stops.map((stop) => (stop.id === newStop.id ? newStop : stop));
  queryClient.setQueriesData<StopGroup[]>({ queryKey: [STOP_GROUPS_KEY] }, (groups) =>
    groups?.map((group) => ({ ...group, stops: replaceStop(group.stops) })),
  );
  queryClient.setQueriesData<StopLookupResult>(
    { queryKey: [STOP_LOOKUP_KEY] },
    (result) => result && { ...result, stops: replaceStop(result.stops) },
  );
}
