import { setTimeout as sleep } from 'node:timers/promises';
import type { INestApplicationContext } from '@nestjs/common';
import { runOnce } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { JobsService } from '../src/platform/queue/jobs.service.ts';

const POLL_INTERVAL_MS = 10;

/** A job that has been locked for longer belongs to a process that was killed. */
async function hasUnfinishedJobs(dataSource: DataSource): Promise<boolean> {
  const jobs: unknown[] = await dataSource.query(
    `SELECT 1 FROM graphile_worker.jobs
     WHERE locked_at > now() - interval '30 seconds'
       OR (locked_at IS NULL AND attempts = 0 AND run_at <= now())
     LIMIT 1`,
  );
  return jobs.length > 0;
}

/** Runs every scheduled job once, then every queued job, including those that wait for a retry. */
export async function runAllJobs(application: INestApplicationContext): Promise<void> {
  const jobs = application.get(JobsService);
  const dataSource = application.get(DataSource);

  for (const job of jobs.scheduledJobs) {
    await job.run();
  }
  await dataSource.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
  const workerOptions = { ...jobs.getWorkerOptions(), concurrency: 1 };
  await runOnce(workerOptions);
  // The background worker can hold a job, and that job can queue another.
  while (await hasUnfinishedJobs(dataSource)) {
    await sleep(POLL_INTERVAL_MS);
    await runOnce(workerOptions);
  }
}
