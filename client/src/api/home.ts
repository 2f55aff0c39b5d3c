import type { HomeSummary } from '@holgabun/contracts/aggregation/home';
import { getJson } from './client';

export const homeKeys = {
  root: 'home',
  summary: ['home'],
};

export function getHomeSummary(): Promise<HomeSummary> {
  return getJson('/home');
}
