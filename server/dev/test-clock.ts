/** A Thursday morning in Seoul, hours before any daily deadline. */
export const TEST_START_INSTANT = '2027-01-07T10:00:00+09:00';

// Child processes inherit the variable, so the tests and the APIs of a run share one clock.
process.env.TEST_CLOCK_OFFSET_MS ??= String(Date.parse(TEST_START_INSTANT) - Date.now());

/** The test clock minus the machine's. */
export const TEST_CLOCK_OFFSET_MS = Number(process.env.TEST_CLOCK_OFFSET_MS);

/** Replaces `new Date()` in the phone and dashboard tests. It runs on from `TEST_START_INSTANT`. */
export function getTestNow(): Date {
  return new Date(Date.now() + TEST_CLOCK_OFFSET_MS);
}
