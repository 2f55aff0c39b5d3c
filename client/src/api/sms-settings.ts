import type { SmsSettings, UpdateSmsSettingsRequest } from '@holgabun/contracts/messaging/sms';
import { getJson, patchJson } from './client';

export const smsSettingsKeys = {
  root: 'sms-settings',
  detail: ['sms-settings'],
};

export function getSmsSettings(): Promise<SmsSettings> {
  return getJson('/me/sms-settings');
}

export function updateSmsSettings(changes: UpdateSmsSettingsRequest): Promise<SmsSettings> {
  return patchJson('/me/sms-settings', changes);
}
