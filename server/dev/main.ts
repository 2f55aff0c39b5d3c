import { runCommand } from '../src/commands/run-command.ts';
import { createApplication } from '../src/create-application.ts';
import { migrateDatabase } from '../src/platform/database/migrate.ts';
import { JobsService } from '../src/platform/queue/jobs.service.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases.ts';
import { registerDevRoutes } from './dev-routes.ts';
import { createDevelopmentConfig } from './development-config.ts';
import { getApiPort, getMediaDirectory } from './development-settings.ts';
import { seedSampleData } from './seeds/seed-sample-data.ts';
import { createStandIns } from './stand-ins.ts';

// The browser preview runs on another port of this machine.
const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

runCommand(async () => {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const port = getApiPort();
  const config = createDevelopmentConfig({
    databaseUrl,
    mediaDirectory: getMediaDirectory(),
    publicUrl: `http://localhost:${port}`,
  });
  let isListening = false;
  const standIns = createStandIns(({ phone, text }) => {
    if (isListening) {
      console.log(`SMS to ${phone}: ${text}`);
    }
  });
  const application = await createApplication({ config, ...standIns });
  application.enableCors({
    origin: LOCAL_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'x-server-time'],
  });
  application.enableShutdownHooks();
  await application.init();
  registerDevRoutes(application, standIns);
  await seedSampleData(application, standIns.clock);

  // Every interface by default, so that a phone on the same network can connect.
  await application.listen(port, process.env.HOST || '0.0.0.0');
  application.get(JobsService).startWorker();
  isListening = true;
  console.log(`API listening on ${await application.getUrl()}`);
});
