import type { ServiceSettings } from '@holgabun/contracts/settings';
import { getJson } from './client';

export function getServiceSettings(): Promise<ServiceSettings> {
  return getJson('/settings');
}
