import { setImmediate } from 'node:timers/promises';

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
      await setImmediate();
    }
  }
}
