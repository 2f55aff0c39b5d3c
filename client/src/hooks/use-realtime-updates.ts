import { idSchema } from '@holgabun/contracts/common/fields';
import type { RecordType } from '@holgabun/contracts/common/records';
import { PLAN_RECORD_TYPES } from '@holgabun/contracts/disposal-plans/plans';
import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { chatKeys } from '../api/chat';
import { planKeys } from '../api/disposal-plans';
import { homeKeys } from '../api/home';
import { notificationKeys } from '../api/notifications';
import { partnerKeys } from '../api/partners';
import { invalidateRecords, refetchMatchingQueries } from '../api/query-cache';
import { useAccount } from '../context/auth-context';
import { connectSocket } from '../services/socket';

/** A partner's lists merge all kinds of job, and a plan or a chat shows its records' states. */
const DEPENDENT_KEY_ROOTS: Partial<Record<RecordType, string[]>> = {
  ...Object.fromEntries(PLAN_RECORD_TYPES.map((recordType) => [recordType, [planKeys.root]])),
  pickup_request: [chatKeys.root],
  carry_out_job: [partnerKeys.root],
  sale_job: [partnerKeys.root],
  clothes_job: [partnerKeys.root],
};

function isMountedRecordQuery(query: Query): boolean {
  return query.isActive() && query.queryKey.some((part) => idSchema.safeParse(part).success);
}

export function useRealtimeUpdates(): void {
  const { token, queryClient } = useAccount();

  useEffect(
    () =>
      connectSocket(token, {
        onRecordChanged({ recordType }) {
          const dependentRoots = DEPENDENT_KEY_ROOTS[recordType] ?? [];
          void invalidateRecords(queryClient, [
            recordType,
            notificationKeys.root,
            ...dependentRoots,
          ]);
        },
        // Only a record that a link opened is refetched, which keeps the start of Home cheap.
        onFirstConnect: () => void refetchMatchingQueries(queryClient, isMountedRecordQuery),
        onReconnect: () => void queryClient.invalidateQueries(),
        // If the session was revoked, this request gets a 401, which signs the app out.
        onRefused: () => void invalidateRecords(queryClient, [homeKeys.root]),
      }),
    [queryClient, token],
  );
}
