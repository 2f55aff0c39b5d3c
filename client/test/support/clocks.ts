import { getTestNow, TEST_CLOCK_OFFSET_MS } from '../../../server/dev/test-clock';
import { useServerClock } from '../../src/store/server-time';
import { devApi } from './api';
import { waitForIdleNetwork } from './network';

let serverOffsetMs = TEST_CLOCK_OFFSET_MS;
useServerClock.setState({ offsetMs: TEST_CLOCK_OFFSET_MS });

/** Moves the server's clock, which runs on from `now`. The app learns of it from its next response. */
export async function moveClock(now: string | Date) {
  serverOffsetMs = new Date(now).getTime() - Date.now();
  await devApi.put('/dev/clock', { now });
}

/** Simulates the time until `now` passing while the app is open. */
export async function moveServerAndAppClocks(now: string | Date) {
  await moveClock(now);
  // A pending response that carries the earlier time would move the app's clock back.
  await waitForIdleNetwork();
  useServerClock.setState({ offsetMs: serverOffsetMs });
}

export function getServerTimeMs() {
  return Date.now() + serverOffsetMs;
}

export async function resetClocks() {
  await moveClock(getTestNow());
  useServerClock.setState({ offsetMs: TEST_CLOCK_OFFSET_MS });
}
