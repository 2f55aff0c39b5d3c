import { yieldToEventLoop } from '../event-loop.ts';

const ITEMS_PER_EVENT_LOOP_TURN = 1000;

/** Yields to the event loop at intervals, so that requests are answered during a long loop. */
export async function* iterateWithoutBlocking<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncGenerator<Item> {
  let itemCount = 0;
  for await (const item of items) {
    yield item;
    itemCount += 1;
    if (itemCount % ITEMS_PER_EVENT_LOOP_TURN === 0) {
      await yieldToEventLoop();
    }
  }
}

/** Yields to the event loop like `iterateWithoutBlocking`, without its promise for each row. */
export async function groupRows<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
): Promise<Map<string, [Row, ...Row[]]>> {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const [index, row] of rows.entries()) {
    if ((index + 1) % ITEMS_PER_EVENT_LOOP_TURN === 0) {
      await yieldToEventLoop();
    }
    const key = getKey(row);
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return groups;
}
