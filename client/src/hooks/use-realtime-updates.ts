import { useEffect } from 'react';
import { invalidateRecords } from '../api/query-cache';
import { useAccount } from '../context/auth-context';
import { connectSocket } from '../services/socket';

export function useRealtimeUpdates(): void {
  const { token, queryClient } = useAccount();

  useEffect(
    () =>
      connectSocket(token, {
        onRecordChanged({ recordType }) {
          // An operator's decision on a partner changes the user's role.
          const userKeys = recordType === 'partner' ? ['me'] : [];
          void invalidateRecords(queryClient, [recordType, 'notifications', ...userKeys]);
        },
        onReconnect: () => void queryClient.invalidateQueries(),
        // If the session was revoked, this request gets a 401, which signs the app out.
        onRefused: () => void queryClient.invalidateQueries({ queryKey: ['me'] }),
      }),
    [queryClient, token],
  );
}
