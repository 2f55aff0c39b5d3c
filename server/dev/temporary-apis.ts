import { cp } from 'node:fs/promises';
import { run as runWorker } from 'graphile-worker';
import { runCommand } from '../src/commands/run-command.ts';
import { JobsService } from '../src/platform/queue/jobs.service.ts';
import { createDatabase } from './databases.ts';
import { createDevelopmentApi } from './development-api.ts';
import { createDevelopmentConfig } from './development-config.ts';
import { createStandIns, type StandIns } from './stand-ins.ts';
import type { TemporaryStorage } from './temporary-storage.ts';
import { getTestNow } from './test-clock.ts';

// The APIs of all test workers share PostgreSQL's default limit of 100 connections.
const DATABASE_POOL_SIZE = 3;

function createTestStandIns(): StandIns {
  const standIns = createStandIns();
  standIns.clock.moveTo(getTestNow());
  return standIns;
}

async function seedTemplate(template: TemporaryStorage): Promise<void> {
  const config = createDevelopmentConfig(template);
  const application = await createDevelopmentApi(config, createTestStandIns());
  // PostgreSQL copies only a database without connections.
  await application.close();
}

/** Returns the URL of an API on a copy of `template`. */
async function startApi(storage: TemporaryStorage, template: TemporaryStorage): Promise<string> {
  await createDatabase(storage.databaseUrl, template.databaseUrl);
  await cp(template.mediaDirectory, storage.mediaDirectory, { recursive: true });
  const config = createDevelopmentConfig({ ...storage, databasePoolSize: DATABASE_POOL_SIZE });
  const application = await createDevelopmentApi(config, createTestStandIns());
  await application.listen(0, '127.0.0.1');
  // This worker has no cron items, so a scheduled job runs only at `POST /dev/jobs/run`.
  await runWorker({
    ...application.get(JobsService).getWorkerOptions(),
    concurrency: 1,
    parsedCronItems: [],
  });
  return application.getUrl();
}

// The child process of `startTemporaryApis`. Its argument is a JSON list of storages: the template,
// then one for each API. In one process, the APIs share the compiled code and one run of the seeds.
runCommand(async () => {
  process.once('disconnect', () => process.exit());
  const [template, ...storages] = JSON.parse(String(process.argv[2]));
  await seedTemplate(template);
  const urls: string[] = [];
  for (const storage of storages) {
    urls.push(await startApi(storage, template));
  }
  process.send?.(urls);
});
