import type { QueueCounts } from '@holgabun/contracts/aggregation/overview';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getQueueCounts } from '../api/overview';
import { useHasPermission } from './use-permission';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  return useQuery({
    queryKey: ['queueCounts'],
    queryFn: getQueueCounts,
    enabled: useHasPermission('read_queues'),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
