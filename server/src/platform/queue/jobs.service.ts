import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import { Config } from '../config/config.ts';
import { createPool } from '../database/database-options.ts';
import { workerLogger } from '../logging/worker-logger.ts';
import { insertJob, unlockAbandonedJobs } from './queue-queries.ts';
import { runWorkerUntilAborted } from './worker.ts';

/** A job that calls a provider runs in that provider's pool, so that an outage delays no other job. */
const WORKER_POOLS = [
  { name: 'default', concurrency: 4 },
  { name: 'gateway', concurrency: 8 },
  { name: 'sms', concurrency: 8 },
] as const;
type WorkerPoolName = (typeof WORKER_POOLS)[number]['name'];

// Each worker pool keeps one of these connections to listen for new jobs.
const CONNECTION_COUNT = 8;
const CRON_PATTERNS = { minutely: '* * * * *', hourly: '17 * * * *' };
const UNLOCK_INTERVAL_MS = 10_000;

interface JobDefinition {
  name: string;
  workerPool?: WorkerPoolName;
}

export interface QueuedJob<Payload> extends JobDefinition {
  payloadSchema: z.ZodType<Payload>;
}

export interface ScheduledJob extends JobDefinition {
  frequency: keyof typeof CRON_PATTERNS;
  run: () => Promise<void>;
}

interface RegisteredJob extends Required<JobDefinition> {
  task: Task;
}

/** Modules register their jobs in `onModuleInit`. A job can run twice, so each is idempotent. */
@Injectable()
export class JobsService implements OnModuleDestroy {
  readonly scheduledJobs: ScheduledJob[] = [];
  private readonly queuedJobNames: string[] = [];
  private readonly registeredJobs: RegisteredJob[] = [];
  private readonly pool: Pool;
  private readonly shutdown = new AbortController();
  private workerExits: Promise<void>[] = [];
  private unlockTimer?: NodeJS.Timeout;

  constructor(config: Config) {
    this.pool = createPool(config.databaseUrl, CONNECTION_COUNT);
  }

  /** A run is skipped while this replica's previous run of `job` has not ended. */
  registerScheduledJob(job: ScheduledJob): void {
    let isRunning = false;
    this.registerTask(job, async () => {
      if (isRunning) {
        return;
      }
      isRunning = true;
      try {
        await job.run();
      } finally {
        isRunning = false;
      }
    });
    this.scheduledJobs.push(job);
  }

  /** A handler that throws is retried with exponential backoff. It must end within 30 seconds. */
  registerQueuedJob<Payload>(
    job: QueuedJob<Payload>,
    handler: (payload: Payload) => Promise<void>,
  ): void {
    this.registerTask(job, (payload) => handler(job.payloadSchema.parse(payload)));
    this.queuedJobNames.push(job.name);
  }

  /** Adds the job in the transaction of `manager`. A payload holds no personal data. */
  async enqueueJob<Payload>(
    manager: EntityManager,
    job: QueuedJob<Payload>,
    payload: Payload,
  ): Promise<void> {
    if (!this.queuedJobNames.includes(job.name)) {
      throw new Error(`no handler is registered for job ${job.name}`);
    }
    await insertJob(manager, job.name, payload);
  }

  getWorkerOptions(jobs = this.registeredJobs, concurrency = 4): RunnerOptions {
    return {
      pgPool: this.pool,
      taskList: Object.fromEntries(jobs.map(({ name, task }) => [name, task])),
      concurrency,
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
    this.workerExits = WORKER_POOLS.map(({ name, concurrency }) => {
      const jobs = this.registeredJobs.filter((job) => job.workerPool === name);
      const parsedCronItems = parseCronItems(name === 'default' ? cronItems : []);
      const options = { ...this.getWorkerOptions(jobs, concurrency), parsedCronItems };
      return runWorkerUntilAborted(this.pool, options, this.shutdown.signal);
    });
    this.unlockJobs();
    this.unlockTimer = setInterval(() => this.unlockJobs(), UNLOCK_INTERVAL_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.unlockTimer);
    this.shutdown.abort();
    await Promise.all(this.workerExits);
    await this.pool.end();
  }

  private registerTask({ name, workerPool = 'default' }: JobDefinition, task: Task): void {
    if (this.registeredJobs.some((job) => job.name === name)) {
      throw new Error(`a handler is already registered for job ${name}`);
    }
    this.registeredJobs.push({ name, workerPool, task });
  }

  private unlockJobs(): void {
    unlockAbandonedJobs(this.pool, this.queuedJobNames).catch((error: Error) =>
      workerLogger.warn(`unlocking abandoned jobs failed: ${error.message}`),
    );
  }
}
