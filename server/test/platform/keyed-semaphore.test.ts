import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { KeyedSemaphore } from '../../src/platform/keyed-semaphore.ts';

const PERMIT_COUNT = 2;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const tasksArbitrary = fc.array(
  fc.record({ key: fc.constantFrom('a', 'b'), shouldFail: fc.boolean() }),
);

/** Starts all tasks at once. Returns the starts of the tasks whose key is `a`, in order. */
async function runTasks(tasks) {
  const semaphore = new KeyedSemaphore(PERMIT_COUNT);
  const runningCounts = { a: 0, b: 0 };
  const starts = [];
  await Promise.allSettled(
    tasks.map(({ key, shouldFail }, index) =>
      semaphore.runWithPermit(key, async () => {
        runningCounts[key] += 1;
        starts.push({ key, index, runningCount: runningCounts[key] });
        await setImmediate();
        runningCounts[key] -= 1;
        if (shouldFail) {
          throw new Error(`task ${index} failed`);
        }
      }),
    ),
  );
  return starts.filter(({ key }) => key === 'a');
}

it('runs as many tasks of a key at once as it has permits', () =>
  fc.assert(
    fc.asyncProperty(tasksArbitrary, async (tasks) => {
      const runningCounts = (await runTasks(tasks)).map((start) => start.runningCount);

      expect(Math.max(0, ...runningCounts)).toBe(Math.min(runningCounts.length, PERMIT_COUNT));
    }),
    PROPERTY_OPTIONS,
  ));

it('starts every task of a key in order, also after a failure', () =>
  fc.assert(
    fc.asyncProperty(tasksArbitrary, async (tasks) => {
      const indexes = (await runTasks(tasks)).map((start) => start.index);

      expect(indexes).toEqual(tasks.flatMap(({ key }, index) => (key === 'a' ? index : [])));
    }),
    PROPERTY_OPTIONS,
  ));
