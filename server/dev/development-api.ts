import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createApplication } from '../src/create-application.ts';
import type { Config } from '../src/platform/config/config.ts';
import { migrateDatabase } from '../src/platform/database/migrate.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { registerDevRoutes } from './dev-routes.ts';
import { seedSampleData } from './seeds/seed-sample-data.ts';
import type { StandIns } from './stand-ins.ts';

// The browser preview runs on another port of this machine.
const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Returns the API with its development routes and sample data. It neither listens nor runs jobs yet. */
export async function createDevelopmentApi(
  config: Config,
  standIns: StandIns,
): Promise<NestFastifyApplication> {
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const application = await createApplication({ config, ...standIns });
  application.enableCors({
    origin: LOCAL_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'x-server-time'],
  });
  await application.init();
  registerDevRoutes(application, standIns);
  await seedSampleData(application, standIns.clock);
  return application;
}
