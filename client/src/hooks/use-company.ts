import type { Company } from '@holgabun/contracts/common/company';
import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCompany } from '../api/company';

export function useCompany(): UseQueryResult<Company> {
  return useQuery({ queryKey: ['company'], queryFn: getCompany, staleTime: DAY_MS });
}
