import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { parseCronItems, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import { Config } from '../config/config.ts';
import { createPool } from '../database/database-options.ts';
import { prepareStatement, queryRows } from '../database/sql.ts';
import { workerLogger } from '../logging/worker-logger.ts';
import { runWorkerUntilAborted } from './worker.ts';

const WORKER_CONCURRENCY = 4;
const CRON_PATTERNS = { minutely: '* * * * *', hourly: '17 * * * *' };

export interface QueuedJob<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface ScheduledJob {
  name: string;
  frequency: keyof typeof CRON_PATTERNS;
  run: () => Promise<void>;
}

/** Modules register their jobs in `onModuleInit`. A job can run twice, so each is idempotent. */
@Injectable()
export class JobsService implements OnModuleDestroy {
  readonly scheduledJobs: ScheduledJob[] = [];
  private readonly taskList: TaskList = {};
  private readonly pool: Pool;
  private readonly shutdown = new AbortController();
  private workerExit?: Promise<void>;

  constructor(config: Config) {
    // One connection listens for new jobs.
    this.pool = createPool(config.databaseUrl, WORKER_CONCURRENCY + 1);
  }

  registerScheduledJob(job: ScheduledJob): void {
    this.scheduledJobs.push(job);
    this.taskList[job.name] = () => job.run();
  }

  /** A handler that throws is retried with exponential backoff. */
  registerQueuedJob<Payload>(
    job: QueuedJob<Payload>,
    handler: (payload: Payload) => Promise<void>,
  ): void {
    this.taskList[job.name] = (payload) => handler(job.payloadSchema.parse(payload));
  }

  /** Adds the job in the transaction of `manager`. A payload holds no personal data. */
  async enqueueJob<Payload>(
    manager: EntityManager,
    job: QueuedJob<Payload>,
    payload: Payload,
  ): Promise<void> {
    await queryRows(
      manager,
      prepareStatement('SELECT id FROM graphile_worker.add_job($1, $2::json)'),
      [job.name, JSON.stringify(payload)],
    );
  }

  getWorkerOptions(): RunnerOptions {
    return {
      pgPool: this.pool,
      taskList: this.taskList,
      concurrency: WORKER_CONCURRENCY,
      logger: workerLogger,
      noHandleSignals: true,
    };
  }

  startWorker(): void {
    // A failed run of a scheduled job is not retried, because the next run does the same work.
    const cronItems = this.scheduledJobs.map((job) => ({
      task: job.name,
      match: CRON_PATTERNS[job.frequency],
      options: { maxAttempts: 1, backfillPeriod: 0, jobKey: job.name },
    }));
    const options = { ...this.getWorkerOptions(), parsedCronItems: parseCronItems(cronItems) };
    this.workerExit = runWorkerUntilAborted(this.pool, options, this.shutdown.signal);
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await this.workerExit;
    await this.pool.end();
  }
}
