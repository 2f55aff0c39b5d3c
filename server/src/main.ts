import { runCommand } from './commands/run-command.ts';
import { parseEnvironment, serverEnvironmentSchema } from './platform/config/environment.ts';
import { createApplication } from './create-application.ts';
import { migrateDatabase } from './platform/database/migrate.ts';
import { GeoSearchService } from './catalog/geo/geo-search.service.ts';
import { MediaStorage } from './platform/media/media-storage.service.ts';
import { JobsService } from './platform/queue/jobs.service.ts';
import { startMetricsServer } from './aggregation/monitoring/metrics-server.ts';
import { createProductionDependencies } from './production-dependencies.ts';

runCommand(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  await migrateDatabase(environment.DATABASE_URL);

  const application = await createApplication(createProductionDependencies(environment));
  application.enableShutdownHooks();
  if (environment.METRICS_PORT !== undefined) {
    await startMetricsServer(application, {
      host: environment.METRICS_HOST,
      port: environment.METRICS_PORT,
    });
  }
  await application.get(MediaStorage).requireStoredFiles();
  application.get(GeoSearchService).getBundledIndex();
  await application.listen(environment.PORT, environment.HOST);
  application.get(JobsService).startWorker();
});
