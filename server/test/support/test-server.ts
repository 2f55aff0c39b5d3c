import { mkdir, rm } from 'node:fs/promises';
import { DataSource } from 'typeorm';
import { inject } from 'vitest';
import { createDatabase } from '../../dev/databases.ts';
import { registerDevRoutes } from '../../dev/dev-routes.ts';
import { createDevelopmentConfig } from '../../dev/development-config.ts';
import { createStandIns } from '../../dev/stand-ins.ts';
import { DictionaryCache } from '../../src/catalog/dictionary/dictionary-cache.service.ts';
import { createApplication } from '../../src/create-application.ts';
import { ApiClient } from './api-client.ts';
import { createDatabaseSnapshot, restoreDatabaseSnapshot } from './database-snapshot.ts';

// The servers of all test suites share PostgreSQL's default limit of 100 connections.
const DEFAULT_SETTINGS = { databasePoolSize: 6, logLevel: 'error' };

let workerServer;

export async function startApplication({ config, clock, paymentGateway, smsSender }) {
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

/** Starts a server with new stand-ins, on a database and a media directory that `createStorage` fills. */
export async function startServer(settings, createStorage = cloneTemplateDatabase) {
  const config = createDevelopmentConfig({ ...DEFAULT_SETTINGS, ...settings });
  await createStorage(config);
  return startApplication({ config, ...createStandIns() });
}

async function resetServer(server) {
  const { application, config, dataSource, initialSnapshot, paymentGateway, smsSender } = server;
  await restoreDatabaseSnapshot(dataSource, initialSnapshot);
  // Frees the pages, so that the physical order of new rows does not depend on the previous file.
  await dataSource.query(`VACUUM ${Object.keys(initialSnapshot).join(', ')}`);
  await rm(config.mediaDirectory, { recursive: true });
  await mkdir(config.mediaDirectory);
  await application.get(DictionaryCache).refreshDictionary();
  paymentGateway.clearCharges();
  smsSender.clearMessages();
}

/** Returns the server that the files of this vitest worker use in turn, without any data. */
export async function acquireWorkerServer() {
  if (workerServer) {
    await resetServer(workerServer);
  } else {
    const workerIndex = Number(process.env.VITEST_POOL_ID) - 1;
    workerServer = await startServer(inject('workerStorages')[workerIndex]);
    workerServer.initialSnapshot = await createDatabaseSnapshot(workerServer.dataSource);
  }
  return workerServer;
}
