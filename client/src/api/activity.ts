import type { ActivityItem, ActivityQuery } from '@holgabun/contracts/aggregation/activity';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson } from './client';

export const activityKeys = {
  root: 'activity',
  getListKey: (filter: object) => ['activity', filter],
};

export function listActivity(query: Partial<ActivityQuery>): Promise<Page<ActivityItem>> {
  return getJson('/activity', query);
}
