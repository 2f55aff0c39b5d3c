import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { getCurrentUser } from '../api/users';
import { useAuth } from '../context/auth-context';

/** Keeps the session's user in step with changes made on another phone or by an operator. */
export function useUserRefresh(): void {
  const { setUser } = useAuth();
  const { data: user, dataUpdatedAt } = useQuery({
    queryKey: ['me'],
    queryFn: getCurrentUser,
    ...TRANSIENT_QUERY_OPTIONS,
  });

  useEffect(() => {
    if (user) {
      setUser(user);
    }
  }, [setUser, user, dataUpdatedAt]);
}
