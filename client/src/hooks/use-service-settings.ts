import type { ServiceSettings } from '@holgabun/contracts/settings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getServiceSettings } from '../api/settings';

export function useServiceSettings(): UseQueryResult<ServiceSettings> {
  return useQuery({ queryKey: ['settings'], queryFn: getServiceSettings });
}
