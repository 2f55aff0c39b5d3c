import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import {
  generateStorage,
  removeStorage,
  TEST_SERVER_VARIABLES,
} from '../../../server/dev/temporary-storage.ts';
import { TEST_CLOCK_OFFSET_MS } from '../../../server/dev/test-clock.ts';

export interface TemporaryApis {
  urls: [string, ...string[]];
  stop(): Promise<void>;
}

/** Starts development APIs on loopback. Each has the sample data in its own storage, which `stop` removes. */
export async function startTemporaryApis(apiCount: number): Promise<TemporaryApis> {
  // The first storage is the template that each API's storage is copied from.
  const storages = Array.from({ length: 1 + apiCount }, generateStorage);
  const child = fork('dev/temporary-apis.ts', [JSON.stringify(storages)], {
    cwd: path.resolve(__dirname, '../../../server'),
    execArgv: ['--import', '@swc-node/register/esm-register', '--max-semi-space-size=64'],
    env: {
      ...process.env,
      ...TEST_SERVER_VARIABLES,
      TEST_CLOCK_OFFSET_MS: String(TEST_CLOCK_OFFSET_MS),
    },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const childExit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await childExit;
    await Promise.all(storages.map(removeStorage));
  }

  const [urls] = await Promise.race([once(child, 'message'), childExit.then(() => [])]);
  if (!urls) {
    await stop();
    throw new Error(`the API process exited with ${child.exitCode ?? child.signalCode}`);
  }
  return { urls, stop };
}
