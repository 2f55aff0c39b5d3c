import type { Stop } from '@holgabun/contracts/collections/stops';
import type { LineResult } from '@holgabun/contracts/collections/visits';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { SESSION_QUERY_KEY } from '../../../api/query-client';
import { replaceCachedStop } from '../stop-queries';
import type { OutboxEntry } from './outbox-storage';
import { VisitOutbox } from './visit-outbox';

// A weak signal drops requests without an `online` event.
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

const OutboxContext = createContext<VisitOutbox | null>(null);

export function OutboxProvider({
  operatorId,
  children,
}: {
  operatorId: string;
  children: ReactNode;
}): ReactNode {
  const queryClient = useQueryClient();
  const [outbox] = useState(
    () =>
      new VisitOutbox(operatorId, {
        onStopChanged: (stop) => replaceCachedStop(queryClient, stop),
        onSessionExpired: () => void queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY }),
      }),
  );

  useEffect(() => {
    const sendEntries = (): void => void outbox.sendPendingEntries();
    sendEntries();
    const timer = setInterval(sendEntries, RETRY_INTERVAL_MS);
    window.addEventListener('online', sendEntries);
    return () => {
      clearInterval(timer);
      window.removeEventListener('online', sendEntries);
    };
  }, [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): VisitOutbox {
  const outbox = use(OutboxContext);
  if (!outbox) {
    throw new Error('useOutbox must be called inside OutboxProvider');
  }
  return outbox;
}

export function useOutboxEntries(): OutboxEntry[] {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}

type SaveVisit = (results: LineResult[], photosByLineId?: Record<string, string>) => boolean;

/** The returned function reports a full storage to the crew, and then returns false. */
export function useSaveVisit(stop: Stop): SaveVisit {
  const { t } = useTranslation();
  const outbox = useOutbox();
  return (results, photosByLineId = {}) => {
    try {
      outbox.enqueueVisit(stop, results, photosByLineId);
      return true;
    } catch {
      toast.error(t('crew.storageFull'));
      return false;
    }
  };
}
