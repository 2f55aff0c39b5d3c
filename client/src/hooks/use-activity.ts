import type { ActivityItem, ActivityQuery } from '@holgabun/contracts/aggregation/activity';
import { activityKeys, listActivity } from '../api/activity';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type ActivityFilter = Pick<ActivityQuery, 'state' | 'recordType'>;

export function useActivity(filter: ActivityFilter): PagedQuery<ActivityItem> {
  return usePagedQuery({
    queryKey: activityKeys.getListKey(filter),
    fetchPage: (cursor) => listActivity({ ...filter, cursor }),
  });
}
