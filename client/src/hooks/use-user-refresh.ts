import { useEffect } from 'react';
import { useAccountStore, useAuth } from '../context/auth-context';
import { recordValidSession } from '../store/pending-deletion';
import { useHomeSummary } from './use-home-summary';

/** Keeps the session's user in step with changes made on another phone or by an operator. */
export function useUserRefresh(): void {
  const { setUser } = useAuth();
  const store = useAccountStore();
  const { data: summary, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useHomeSummary();
  // A summary from the stored cache can be older than the session's user.
  const user = isFetchedAfterMount && isSuccess ? summary.user : undefined;

  useEffect(() => {
    if (user) {
      setUser(user);
    }
  }, [setUser, user]);

  useEffect(() => recordValidSession(store, dataUpdatedAt), [dataUpdatedAt, store]);
}
