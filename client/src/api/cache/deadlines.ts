import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { focusManager, onlineManager, type Query, type QueryClient } from '@tanstack/react-query';
import { useServerClock } from '../../store/server-time';

const CHECK_INTERVAL_MS = SECOND_MS;
// The app's copy of the server's clock can be this far ahead.
const CLOCK_TOLERANCE_MS = SECOND_MS;
const INSTANT_PATTERN = /"\d{4}-\d\d-\d\dT[\d:.]+Z"/g;

const instantsByData = new WeakMap<object, number[]>();

function listInstants(data: unknown): number[] {
  if (typeof data !== 'object' || data === null) {
    return [];
  }
  let instants = instantsByData.get(data);
  if (!instants) {
    const quotedInstants = JSON.stringify(data).match(INSTANT_PATTERN) ?? [];
    instants = quotedInstants.map((text) => Date.parse(text.slice(1, -1)));
    instantsByData.set(data, instants);
  }
  return instants;
}

/**
 * Refetches a mounted query when the server's clock passes an instant in its data. Any instant that
 * was in the future when the data arrived, such as `expiresAt`, counts as a deadline. Returns a
 * function that stops the monitoring.
 */
export function monitorDeadlines(queryClient: QueryClient): () => void {
  let lastCheck = { timeMs: Date.now(), ...useServerClock.getState() };

  function refetchDueQueries(): void {
    const check = { timeMs: Date.now() - CLOCK_TOLERANCE_MS, ...useServerClock.getState() };

    function hasPassedDeadline({ state }: Query): boolean {
      const startMs = Math.max(lastCheck.timeMs, state.dataUpdatedAt) + lastCheck.offsetMs;
      const endMs = check.timeMs + check.offsetMs;
      return listInstants(state.data).some((timeMs) => startMs < timeMs && timeMs <= endMs);
    }

    // Each mounted query is refetched anyway when the app returns online or to the foreground.
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      void queryClient.refetchQueries({ type: 'active', predicate: hasPassedDeadline });
    }
    lastCheck = check;
  }

  const timer = setInterval(refetchDueQueries, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
