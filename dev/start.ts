import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import getPort from 'get-port';
import { runCommand } from '../server/src/commands/run-command.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from '../server/dev/databases.ts';
import { getApiPort } from '../server/dev/development-settings.ts';
import { formatStartupSummary, type Ports } from './startup-summary.ts';

const POLL_INTERVAL_MS = 500;

async function isListening(url: string): Promise<boolean> {
  try {
    await fetch(url, { method: 'HEAD', redirect: 'manual' });
    return true;
  } catch {
    return false;
  }
}

async function printSummaryWhenReady(ports: Ports): Promise<void> {
  const urls = [
    `http://127.0.0.1:${ports.api}/health`,
    `http://127.0.0.1:${ports.dashboard}`,
    `http://localhost:${ports.phone}/status`,
    `http://localhost:${ports.preview}/status`,
  ];
  for (const url of urls) {
    while (!(await isListening(url))) {
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  console.log(formatStartupSummary(ports));
}

/** Resolves after Ctrl-C. When one process exits, the others are stopped. */
async function runProcesses(ports: Ports): Promise<void> {
  // EXPO_OFFLINE is inherited: it hides the CLI's Expo account, which Expo Go on an iPhone requires.
  const expoVariables = {
    // The validation requests the SDK's package versions from Expo's servers at each start.
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_PORT: ports.api,
    BROWSER: 'none',
  };
  const { result } = concurrently(
    [
      { name: 'api', cwd: 'server', command: 'npm run -s dev' },
      {
        name: 'phone',
        cwd: 'client',
        command: `npm run -s start -- --port ${ports.phone}`,
        env: expoVariables,
      },
      {
        name: 'preview',
        cwd: 'client/dev',
        command: `npm run -s start -- --port ${ports.preview}`,
        env: expoVariables,
      },
      {
        name: 'dashboard',
        cwd: 'operator-dashboard',
        command: `npm run -s dev -- --port ${ports.dashboard}`,
        env: { API_URL: `http://127.0.0.1:${ports.api}` },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue', 'cyan', 'magenta'] },
  );
  try {
    await result;
  } catch {
    throw new Error('A development process failed; its output is above.');
  }
}

runCommand(async () => {
  await createDatabaseIfMissing(getDatabaseUrl());
  const api = getApiPort();
  const ports = {
    api,
    dashboard: await getPort({ port: 3001, exclude: [api] }),
    phone: await getPort({ port: 8081, exclude: [api] }),
    preview: await getPort({ port: 8082, exclude: [api] }),
  };
  await Promise.all([runProcesses(ports), printSummaryWhenReady(ports)]);
});
