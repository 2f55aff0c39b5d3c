import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { JobsService } from '../../src/platform/queue/jobs.service.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { createTestContext } from '../support/test-context.ts';

const SMS_JOB = { name: 'test_sms', workerPool: 'sms', payloadSchema: z.object({}) };
const REFUND_JOB = { name: 'test_refund', workerPool: 'gateway', payloadSchema: z.object({}) };

const testContext = createTestContext();

function createJobsService() {
  const jobs = new JobsService(testContext.config);
  onTestFinished(() => jobs.onModuleDestroy());
  return jobs;
}

/** Returns a handler whose calls resolve only when the test ends. */
function createBlockedHandler() {
  const testEnd = new Promise((resolve) => onTestFinished(() => resolve()));
  return vi.fn(() => testEnd);
}

it('runs a gateway job while every SMS worker is blocked', async () => {
  const { manager } = testContext.dataSource;
  const jobs = createJobsService();
  const sendRefund = vi.fn();
  jobs.registerQueuedJob(SMS_JOB, createBlockedHandler());
  jobs.registerQueuedJob(REFUND_JOB, sendRefund);
  await runConcurrently(24, () => jobs.enqueueJob(manager, SMS_JOB, {}));
  await jobs.enqueueJob(manager, REFUND_JOB, {});

  jobs.startWorker();

  await expect.poll(() => sendRefund.mock.calls).toHaveLength(1);
});

it('runs a job that a killed replica locked 31 seconds ago', async () => {
  const jobs = createJobsService();
  const sendSms = vi.fn();
  const job = { ...SMS_JOB, name: 'test_abandoned' };
  jobs.registerQueuedJob(job, sendSms);
  await jobs.enqueueJob(testContext.dataSource.manager, job, {});
  await testContext.dataSource.query(
    `UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '31 seconds'`,
  );

  jobs.startWorker();

  await expect.poll(() => sendSms.mock.calls).toHaveLength(1);
});

it('skips a scheduled job while its previous run has not ended', async () => {
  const jobs = createJobsService();
  const run = createBlockedHandler();
  jobs.registerScheduledJob({ name: 'test_poll', frequency: 'minutely', run });
  const { taskList } = jobs.getWorkerOptions();

  void taskList.test_poll();
  await taskList.test_poll();

  expect(run).toHaveBeenCalledTimes(1);
});

it('refuses a second handler for a job', () => {
  const jobs = createJobsService();
  jobs.registerQueuedJob(SMS_JOB, vi.fn());

  expect(() => jobs.registerQueuedJob(SMS_JOB, vi.fn())).toThrow(
    'already registered for job test_sms',
  );
});

it('refuses to enqueue a job without a handler', async () => {
  const enqueueing = createJobsService().enqueueJob(testContext.dataSource.manager, SMS_JOB, {});

  await expect(enqueueing).rejects.toThrow('no handler is registered for job test_sms');
});
