import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { setDraftKeyStore } from '../api/idempotency';
import { useAccountStore } from '../context/auth-context';

/** Stores the keys of this screen's requests, so that its restored draft creates no second record. */
export function useStoredIdempotencyKeys(): void {
  const store = useAccountStore();

  useFocusEffect(
    useCallback(() => {
      setDraftKeyStore(store);
      return () => setDraftKeyStore(null);
    }, [store]),
  );
}
