import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import pMap from 'p-map';

const CONCURRENCY = 4;
const MAX_CONSECUTIVE_UNKNOWN_COUNT = 8;
// With the two gateway calls that its last row can take, a run ends before the next minute's starts.
const RUN_TIMEOUT_MS = 40 * SECOND_MS;

/**
 * Calls `callGateway`, which returns null for an unknown result, for each of `rows`. The run ends
 * early when the gateway is unavailable or slow, so `rows` must start with the least recently tried.
 */
export async function pollGateway<Row>(
  rows: Row[],
  callGateway: (row: Row) => Promise<unknown>,
): Promise<void> {
  const timeout = AbortSignal.timeout(RUN_TIMEOUT_MS);
  let consecutiveUnknownCount = 0;

  async function pollRow(row: Row): Promise<void> {
    if (timeout.aborted || consecutiveUnknownCount >= MAX_CONSECUTIVE_UNKNOWN_COUNT) {
      return;
    }
    const result = await callGateway(row);
    consecutiveUnknownCount = result === null ? consecutiveUnknownCount + 1 : 0;
  }

  // An error in one row must not stop the processing of the others.
  await pMap(rows, pollRow, { concurrency: CONCURRENCY, stopOnError: false });
}
