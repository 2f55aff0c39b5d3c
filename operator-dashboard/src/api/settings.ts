import type { OperatorSettings, UpdateSettingsRequest } from '@holgabun/contracts/common/settings';
import { getJson, patchJson } from './http-client';

export function getSettings(): Promise<OperatorSettings> {
  return getJson('/settings');
}

export function updateSettings(request: UpdateSettingsRequest): Promise<OperatorSettings> {
  return patchJson('/settings', request);
}
