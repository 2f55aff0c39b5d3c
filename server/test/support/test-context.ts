import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';
import { runAllJobs } from '../../dev/run-jobs.ts';
import { generateStorage, removeStorage } from '../../dev/temporary-storage.ts';
import { TEST_START_INSTANT } from '../../dev/test-clock.ts';
import { NestLoggerAdapter } from '../../src/platform/logging/logger.ts';
import { JobsService } from '../../src/platform/queue/jobs.service.ts';
import { restoreDatabaseSnapshot } from './database-snapshot.ts';
import { acquireWorkerServer, startApplication, startServer } from './test-server.ts';

export { TEST_START_INSTANT };

function getLogger({ application }) {
  return application.getHttpAdapter().getInstance().log;
}

function registerHooks(getServer, startInstant) {
  const testContext = {};

  function resetTestState() {
    vi.restoreAllMocks();
    testContext.clock.moveTo(startInstant);
    testContext.paymentGateway.setOutcomes({ paymentOutcome: 'paid', refundOutcome: 'refunded' });
    // Nest has one logger for the process, which each new application replaces.
    testContext.application.useLogger(new NestLoggerAdapter(getLogger(testContext)));
  }

  beforeAll(async () => {
    Object.assign(testContext, await getServer());
    resetTestState();
  });
  beforeEach(resetTestState);
  afterAll(() => {
    vi.restoreAllMocks();
  });
  return testContext;
}

/**
 * Gives the calling test file a server without any data. The result is filled before the first test
 * with: application, baseUrl, apiClient (anonymous), dataSource, config, clock, paymentGateway, smsSender.
 */
export function createTestContext() {
  return registerHooks(acquireWorkerServer, TEST_START_INSTANT);
}

/** For a file whose totals would count the records of its earlier tests. */
export function resetDatabaseBeforeEach(testContext) {
  beforeEach(() => restoreDatabaseSnapshot(testContext.dataSource, testContext.initialSnapshot));
}

/**
 * Like `createTestContext`, with a server and a database that no other file uses. A file needs one if
 * it changes the configuration or the schema, starts the job worker, or counts against a rate limit.
 */
export function createDedicatedTestContext(
  configOverrides = {},
  { createStorage, startInstant = TEST_START_INSTANT } = {},
) {
  const storage = generateStorage();
  const testContext = registerHooks(
    () => startServer({ ...storage, ...configOverrides }, createStorage),
    startInstant,
  );
  afterAll(async () => {
    await testContext.application?.close();
    await removeStorage(storage);
  });
  return testContext;
}

/** Starts another server on the same database until the current test ends, and returns its context. */
export async function startReplica(testContext, configOverrides = {}) {
  const replica = await startApplication({
    ...testContext,
    config: { ...testContext.config, ...configOverrides },
  });
  onTestFinished(() => replica.application.close());
  return replica;
}

export function runDueJobs(testContext) {
  return runAllJobs(testContext.application);
}

export function runScheduledJob({ application }, name) {
  const { scheduledJobs } = application.get(JobsService);
  return scheduledJobs.find((job) => job.name === name).run();
}

/** Keeps an error that the current test causes on purpose out of the test output. */
export function silenceLog(testContext) {
  const logger = getLogger(testContext);
  const { level } = logger;
  logger.level = 'silent';
  onTestFinished(() => {
    logger.level = level;
  });
}
