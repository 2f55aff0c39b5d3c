import type { HomeSummary } from '@holgabun/contracts/home';
import { getJson } from './client';

export function getHomeSummary(): Promise<HomeSummary> {
  return getJson('/home');
}
