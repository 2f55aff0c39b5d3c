import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, beforeEach, inject, onTestFinished, vi } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/databases.ts';
import { registerDevRoutes } from '../../dev/dev-routes.ts';
import { createDevelopmentConfig } from '../../dev/development-config.ts';
import { runAllJobs } from '../../dev/run-jobs.ts';
import { createStandIns } from '../../dev/stand-ins.ts';
import { createApplication } from '../../src/create-application.ts';
import { ApiClient } from './api-client.ts';
import { generateDatabaseUrl } from './databases.ts';

/** A Thursday morning in Seoul. The clock restarts from here before each test. */
export const TEST_START_INSTANT = '2027-01-07T10:00:00+09:00';

async function startApplication({ config, clock, paymentGateway, smsSender }) {
  const standIns = { clock, paymentGateway, smsSender };
  const application = await createApplication({ config, ...standIns });
  await application.init();
  registerDevRoutes(application, standIns);
  await application.listen(0, '127.0.0.1');
  const baseUrl = await application.getUrl();
  return {
    ...standIns,
    config,
    application,
    baseUrl,
    apiClient: new ApiClient(baseUrl),
    dataSource: application.get(DataSource),
  };
}

function cloneTemplateDatabase({ databaseUrl }) {
  return createDatabase(databaseUrl, inject('templateUrl'));
}

/**
 * Gives the calling test file its own database and server. The result is filled before the first
 * test with: application, baseUrl, apiClient (anonymous), dataSource, config, clock, paymentGateway, smsSender.
 */
export function createTestContext(
  configOverrides = {},
  { createStorage = cloneTemplateDatabase, startInstant = TEST_START_INSTANT } = {},
) {
  const testContext = {};
  const databaseUrl = generateDatabaseUrl();

  beforeAll(async () => {
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'holgabun-media-'));
    const config = createDevelopmentConfig({
      databaseUrl,
      mediaDirectory,
      logLevel: 'error',
      ...configOverrides,
    });
    await createStorage({ databaseUrl, mediaDirectory });
    Object.assign(testContext, await startApplication({ config, ...createStandIns() }));
    testContext.clock.moveTo(startInstant);
  });

  beforeEach(() => {
    vi.restoreAllMocks();
    testContext.clock.moveTo(startInstant);
    testContext.paymentGateway.setOutcomes({ paymentOutcome: 'paid', refundOutcome: 'refunded' });
  });

  afterAll(async () => {
    await testContext.application?.close();
    await dropDatabase(databaseUrl);
    if (testContext.config) {
      await rm(testContext.config.mediaDirectory, { recursive: true });
    }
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
