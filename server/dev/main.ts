import { runCommand } from '../src/commands/run-command.ts';
import { JobsService } from '../src/platform/queue/jobs.service.ts';
import { getDatabaseUrl } from './databases.ts';
import { createDevelopmentApi } from './development-api.ts';
import { createDevelopmentConfig } from './development-config.ts';
import { getApiPort, getMediaDirectory } from './development-settings.ts';
import { createStandIns } from './stand-ins.ts';

runCommand(async () => {
  const port = getApiPort();
  const config = createDevelopmentConfig({
    databaseUrl: getDatabaseUrl(),
    mediaDirectory: getMediaDirectory(),
    publicUrl: `http://localhost:${port}`,
  });
  let isListening = false;
  const standIns = createStandIns(({ phone, text }) => {
    if (isListening) {
      console.log(`SMS to ${phone}: ${text}`);
    }
  });
  const application = await createDevelopmentApi(config, standIns);
  application.enableShutdownHooks();

  // Every interface by default, so that a phone on the same network can connect.
  await application.listen(port, process.env.HOST || '0.0.0.0');
  application.get(JobsService).startWorker();
  isListening = true;
  console.log(`API listening on ${await application.getUrl()}`);
});
