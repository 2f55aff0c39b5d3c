import type { QueueCounts } from '@holgabun/contracts/aggregation/overview';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getQueueCounts } from '../api/overview';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  return useQuery({
    queryKey: ['queueCounts'],
    queryFn: getQueueCounts,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
