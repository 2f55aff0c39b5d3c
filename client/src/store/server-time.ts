import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { create } from 'zustand';

// A smaller difference is within the precision that a countdown shows.
const TOLERANCE_MS = SECOND_MS;

/** `offsetMs` is the server's clock minus the phone's. */
export const useServerClock = create(() => ({ offsetMs: 0 }));

export function getServerNow(): Date {
  return new Date(Date.now() + useServerClock.getState().offsetMs);
}

/**
 * The server read its clock between `requestStartMs` and now. The offset changes only when it
 * contradicts that, so a slow response does not move a countdown.
 */
export function recordServerTime(serverTime: string, requestStartMs: number): void {
  const serverTimeMs = Date.parse(serverTime);
  const minimumOffsetMs = serverTimeMs - Date.now();
  const maximumOffsetMs = serverTimeMs - requestStartMs;
  const { offsetMs } = useServerClock.getState();
  if (offsetMs < minimumOffsetMs - TOLERANCE_MS || offsetMs > maximumOffsetMs + TOLERANCE_MS) {
    useServerClock.setState({ offsetMs: minimumOffsetMs });
  }
}
