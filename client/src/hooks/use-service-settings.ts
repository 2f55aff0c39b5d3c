import type { ServiceSettings } from '@holgabun/contracts/common/settings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getServiceSettings, settingsKeys } from '../api/settings';

export function useServiceSettings(): UseQueryResult<ServiceSettings> {
  return useQuery({ queryKey: settingsKeys.detail, queryFn: getServiceSettings });
}
