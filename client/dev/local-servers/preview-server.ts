import path from 'node:path';
import { findFreePort, type LocalServer, startServerProcess } from './server-process';

/** Starts the browser preview's bundler on loopback, set to use the API at `apiUrl`. */
export async function startPreviewServer(apiUrl: string): Promise<LocalServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const killProcess = await startServerProcess({
    nodeArguments: [
      require.resolve('expo/bin/cli'),
      'start',
      '--localhost',
      '--port',
      String(port),
    ],
    directory: path.resolve(__dirname, '..'),
    // With CI set, Metro does not watch files.
    environment: {
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    readinessUrl: `${url}/status`,
  });
  return { url, stop: async () => killProcess() };
}
