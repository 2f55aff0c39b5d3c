import type { Operator } from '@holgabun/contracts/identity/operators';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCurrentOperator } from '../api/operators';
import { SESSION_QUERY_KEY } from '../api/query-client';

export function useSession(): UseQueryResult<Operator> {
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: getCurrentOperator,
    // A refetch would unmount the sign-in form while the operator reads the SMS in another window.
    refetchOnWindowFocus: false,
    // Every permission check mounts this query.
    refetchOnMount: false,
  });
}
