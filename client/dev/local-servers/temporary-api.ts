import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../../server/dev/databases.ts';
import { type LocalServer, startServerProcess } from './server-process';

/** Starts the development API on loopback, with sample data in a database that `stop` drops. */
export async function startTemporaryApi(): Promise<LocalServer> {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `holgabun_app_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'holgabun-media-'));

  const killProcess = await startServerProcess({
    nodeArguments: ['--import', '@swc-node/register/esm-register', 'dev/main.ts'],
    directory: path.resolve(__dirname, '../../../server'),
    environment: {
      HOST: '127.0.0.1',
      PORT: String(port),
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      TZ: 'America/Los_Angeles',
    },
    readinessUrl: `${url}/health`,
  });

  return {
    url,
    async stop() {
      killProcess();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
