import type {
  DueCollection,
  QueueCounts,
  Statistics,
  StatisticsQuery,
} from '@holgabun/contracts/aggregation/overview';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { SmsCounts } from '@holgabun/contracts/messaging/sms';
import { getJson } from './http-client';

export function getQueueCounts(): Promise<QueueCounts> {
  return getJson('/overview/queue-counts');
}

export function getSmsCounts(): Promise<SmsCounts> {
  return getJson('/overview/sms-counts');
}

export function getStatistics(query: StatisticsQuery): Promise<Statistics> {
  return getJson('/overview/statistics', query);
}

export function listDueCollections(): Promise<Page<DueCollection>> {
  return getJson('/overview/due-collections');
}
