import type { ServiceSettings } from '@holgabun/contracts/common/settings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getServiceSettings } from '../api/settings';

export function useServiceSettings(): UseQueryResult<ServiceSettings> {
  return useQuery({ queryKey: ['settings'], queryFn: getServiceSettings });
}
