import type { HomeSummary } from '@holgabun/contracts/aggregation/home';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getHomeSummary, homeKeys } from '../api/home';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useQuery({ queryKey: homeKeys.summary, queryFn: getHomeSummary });
}
