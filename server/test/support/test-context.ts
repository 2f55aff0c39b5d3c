import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';
import { runAllJobs } from '../../dev/run-jobs.ts';
import { generateStorage, removeStorage } from '../../dev/temporary-storage.ts';
import { acquireWorkerServer, startApplication, startServer } from './test-server.ts';

/** A Thursday morning in Seoul. The clock restarts from here before each test. */
export const TEST_START_INSTANT = '2027-01-07T10:00:00+09:00';

function registerHooks(getServer, startInstant) {
  const testContext = {};

  function resetStandIns() {
    vi.restoreAllMocks();
    testContext.clock.moveTo(startInstant);
    testContext.paymentGateway.setOutcomes({ paymentOutcome: 'paid', refundOutcome: 'refunded' });
  }

  beforeAll(async () => {
    Object.assign(testContext, await getServer());
    resetStandIns();
  });
  beforeEach(resetStandIns);
  afterAll(() => {
    vi.restoreAllMocks();
  });
  return testContext;
}

/**
 * Gives the calling test file a server without any data. The result is filled before the first test
 * with: application, baseUrl, apiClient (anonymous), dataSource, config, clock, paymentGateway, smsSender.
 */
export function createTestContext(configOverrides) {
  return configOverrides
    ? createDedicatedTestContext(configOverrides)
    : registerHooks(acquireWorkerServer, TEST_START_INSTANT);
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
