import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import createFastify from 'fastify';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** A development export, since a release build refuses an http API. */
async function exportPreview(apiUrl: string): Promise<void> {
  const expoArguments = ['export', '--dev', '--platform', 'web', '--max-workers', '2'];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

/** Serves an export of the browser preview on loopback. Expo's dev server would advertise itself on the LAN. */
export async function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  await exportPreview(apiUrl);
  const server = createFastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.join(PREVIEW_DIRECTORY, 'dist') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, stop: () => server.close() };
}
