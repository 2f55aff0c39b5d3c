import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';
import { workerLogger } from '../logging/worker-logger.ts';

const RESTART_DELAY_MS = 1000;

// With these settings, a connection that drops while a job's result is saved stops the worker.
// Without them it is an unhandled rejection, which ends the process.
export const WORKER_PRESET = { worker: { completeJobBatchDelay: 50, failJobBatchDelay: 50 } };

/** Runs graphile-worker, and restarts it after a database error, with the jobs that it held unlocked. */
export async function runWorkerUntilAborted(
  pool: Pool,
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  let failedWorkerId: string | undefined;

  while (!signal.aborted) {
    try {
      if (failedWorkerId) {
        await pool.query('SELECT graphile_worker.force_unlock_workers($1)', [[failedWorkerId]]);
      }
      const runner = await run({ ...options, preset: WORKER_PRESET });
      runner.events.once('pool:fatalError', ({ workerPool }) => {
        failedWorkerId = workerPool.id;
      });
      await Promise.race([runner.promise, aborted.then(() => runner.stop())]);
    } catch (error) {
      workerLogger.warn(`worker stopped and will restart: ${String(error)}`);
      await sleep(RESTART_DELAY_MS);
    }
  }
}
