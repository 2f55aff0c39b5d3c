import type { Company } from '@holgabun/contracts/common/company';
import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { companyKeys, getCompany } from '../api/company';

export function useCompany(): UseQueryResult<Company> {
  return useQuery({ queryKey: companyKeys.detail, queryFn: getCompany, staleTime: DAY_MS });
}
