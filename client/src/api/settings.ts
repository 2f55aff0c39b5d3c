import type { ServiceSettings } from '@holgabun/contracts/common/settings';
import { getJson } from './client';

export function getServiceSettings(): Promise<ServiceSettings> {
  return getJson('/settings');
}
