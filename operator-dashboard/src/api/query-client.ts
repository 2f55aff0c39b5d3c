import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './api-error';

export const SESSION_QUERY_KEY = ['session'];

export function createQueryClient(): QueryClient {
  /** The refetched session fails in the same way, which opens the sign-in dialog. */
  function refetchExpiredSession(error: Error): void {
    if (
      hasErrorCode(error, 'UNAUTHENTICATED') &&
      queryClient.getQueryState(SESSION_QUERY_KEY)?.error !== error
    ) {
      void queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refetchExpiredSession }),
    mutationCache: new MutationCache({ onError: refetchExpiredSession }),
    // Offline, a request fails with a message. By default it would wait and be sent later.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
