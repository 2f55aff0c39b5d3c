import type { SmsSettings, UpdateSmsSettingsRequest } from '@holgabun/contracts/messaging/sms';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getSmsSettings, smsSettingsKeys, updateSmsSettings } from '../api/sms-settings';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useSmsSettings(): UseQueryResult<SmsSettings> {
  return useQuery({ queryKey: smsSettingsKeys.detail, queryFn: getSmsSettings });
}

export function useUpdateSmsSettings(): ApiMutation<SmsSettings, UpdateSmsSettingsRequest> {
  return useApiMutation({ mutationFn: updateSmsSettings, invalidates: [smsSettingsKeys.root] });
}
