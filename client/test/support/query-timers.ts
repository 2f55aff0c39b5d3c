import { timeoutManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

// The persister throttles its writes to one a second. Longer timers are polling and garbage collection.
const MAX_CACHE_WRITE_DELAY_MS = 1000;

const delaysByTimer = new Map<NodeJS.Timeout, number>();

function cancelTimer(timer: NodeJS.Timeout | undefined) {
  clearTimeout(timer);
  if (timer) {
    delaysByTimer.delete(timer);
  }
}

timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(() => {
      delaysByTimer.delete(timer);
      callback();
    }, delayMs).unref();
    delaysByTimer.set(timer, delayMs);
    return timer;
  },
  clearTimeout: cancelTimer,
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

function hasPendingCacheWrite() {
  return [...delaysByTimer.values()].some((delayMs) => delayMs <= MAX_CACHE_WRITE_DELAY_MS);
}

export function waitForCacheWrites() {
  return waitFor(() => expect(hasPendingCacheWrite()).toBe(false));
}

/** Stops an unmounted app from writing its cache, as the end of its process would. */
export function cancelQueryTimers() {
  [...delaysByTimer.keys()].forEach(cancelTimer);
}
