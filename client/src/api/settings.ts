import type { ServiceSettings } from '@holgabun/contracts/common/settings';
import { getJson } from './client';

export const settingsKeys = {
  detail: ['settings'],
};

export function getServiceSettings(): Promise<ServiceSettings> {
  return getJson('/settings');
}
