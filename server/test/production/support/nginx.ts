import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import { Agent, setGlobalDispatcher } from 'undici';
import { vi } from 'vitest';
import { ApiClient, getSuccessBody } from '../../support/api-client.ts';
import { RELEASE_DIRECTORY } from './deployment.ts';

const MAIN_CONFIGURATION = `
daemon off;
pid nginx.pid;
events {}
http {
  access_log off;
  client_body_temp_path body;
  proxy_temp_path proxy;
  fastcgi_temp_path fastcgi;
  uwsgi_temp_path uwsgi;
  scgi_temp_path scgi;
  include site.conf;
}`;

/** Runs nginx/default.conf with only its ports and paths replaced, and makes `fetch` trust its certificate. */
export async function startNginx(deployment, [firstReplica, secondReplica]) {
  const { directory } = deployment;
  const httpAddress = `127.0.0.1:${await getPort()}`;
  const httpsAddress = `127.0.0.1:${await getPort()}`;
  const siteConfiguration = (
    await readFile(path.join(RELEASE_DIRECTORY, 'nginx/default.conf'), 'utf8')
  )
    .replace(':3000 ', `:${firstReplica.port} `)
    .replace(':3002 ', `:${secondReplica.port} `)
    .replace('listen 80', `listen ${httpAddress}`)
    .replace('listen 443', `listen ${httpsAddress}`)
    .replaceAll('/etc/holgabun/tls', directory)
    .replaceAll('/var/log/nginx', directory);
  await writeFile(path.join(directory, 'site.conf'), siteConfiguration);
  await writeFile(path.join(directory, 'nginx.conf'), MAIN_CONFIGURATION);
  // When the tests run as root, the workers run as another user.
  await chmod(directory, 0o755);

  const nginx = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: 'inherit',
  });
  const exited = once(nginx, 'exit');
  deployment.cleanupSteps.push(async () => {
    nginx.kill();
    await exited;
  });

  setGlobalDispatcher(new Agent({ connect: { ca: deployment.https.cert } }));
  const baseUrl = `https://${httpsAddress}`;
  const apiClient = new ApiClient(baseUrl);
  await vi.waitFor(() => getSuccessBody(apiClient.get('/health')), { timeout: 10_000 });
  return {
    baseUrl,
    apiClient,
    httpUrl: `http://${httpAddress}`,
    certificate: deployment.https.cert,
  };
}
