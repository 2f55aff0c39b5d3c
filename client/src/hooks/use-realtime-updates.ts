import type { RecordType } from '@holgabun/contracts/records';
import { useEffect } from 'react';
import { invalidateRecords } from '../api/query-cache';
import { useAccount } from '../context/auth-context';
import { connectSocket } from '../services/socket';

/** A decision on a partner changes the user's role, and a partner's lists merge all kinds of job. */
const DEPENDENT_KEY_ROOTS: Partial<Record<RecordType, string[]>> = {
  partner: ['me'],
  carry_out_job: ['partner'],
  sale_job: ['partner'],
  clothes_job: ['partner'],
};

export function useRealtimeUpdates(): void {
  const { token, queryClient } = useAccount();

  useEffect(
    () =>
      connectSocket(token, {
        onRecordChanged({ recordType }) {
          const dependentRoots = DEPENDENT_KEY_ROOTS[recordType] ?? [];
          void invalidateRecords(queryClient, [recordType, 'notifications', ...dependentRoots]);
        },
        onReconnect: () => void queryClient.invalidateQueries(),
        // If the session was revoked, this request gets a 401, which signs the app out.
        onRefused: () => void invalidateRecords(queryClient, ['me']),
      }),
    [queryClient, token],
  );
}
