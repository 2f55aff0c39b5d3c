import type { INestApplicationContext } from '@nestjs/common';
import { parseEnvironment, serverEnvironmentSchema } from '../platform/config/environment.ts';
import { createApplication } from '../create-application.ts';
import { migrateDatabase } from '../platform/database/migrate.ts';
import { createProductionDependencies } from '../production-dependencies.ts';

/** Runs `action` on the production application, which neither listens nor runs jobs. */
export async function runWithApplication(
  action: (application: INestApplicationContext) => Promise<void>,
): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  await migrateDatabase(environment.DATABASE_URL);
  const application = await createApplication(createProductionDependencies(environment));
  await application.init();
  try {
    await action(application);
  } finally {
    await application.close();
  }
}
