import type { HomeSummary } from '@holgabun/contracts/aggregation/home';
import { getJson } from './client';

export function getHomeSummary(): Promise<HomeSummary> {
  return getJson('/home');
}
