import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';

let clockOffsetMs = 0;

export function recordServerTime(instant: unknown): void {
  if (typeof instant === 'string') {
    clockOffsetMs = Date.parse(instant) - Date.now();
  }
}

export function getServerNow(): Date {
  return new Date(Date.now() + clockOffsetMs);
}

/** Today in Seoul on the server's clock, independent of the browser's clock. */
export function getServerDate(): string {
  return getSeoulDate(getServerNow());
}
