import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';

const resumeQueue = new PQueue({ concurrency: 1 });

/**
 * Lets requests run between the steps of a long computation. One caller resumes in each iteration
 * of the event loop, so many computations delay a request no more than one does.
 */
export function yieldToEventLoop(): Promise<void> {
  return resumeQueue.add(() => setImmediate());
}
