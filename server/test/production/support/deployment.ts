import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { vi } from 'vitest';
import rootPackage from '../../../../package.json';
import { createDatabase, dropDatabase } from '../../../dev/databases.ts';
import { ApiClient, getSuccessBody } from '../../support/api-client.ts';
import { generateDatabaseUrl } from '../../support/databases.ts';
import { createProductionVariables } from '../../support/production-variables.ts';
import { startProviderServer } from '../../support/provider-server.ts';

export const runProgram = promisify(execFile);

/** A built checkout. CI points it at a copy without development dependencies. */
export const RELEASE_DIRECTORY =
  process.env.RELEASE_DIRECTORY ?? path.resolve(import.meta.dirname, '../../../..');

async function createCertificate(directory) {
  const subject = ['-subj', '/CN=127.0.0.1', '-addext', 'subjectAltName=IP:127.0.0.1'];
  const files = ['-keyout', 'key.pem', '-out', 'certificate.pem'];
  await runProgram(
    'openssl',
    ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1', ...subject, ...files],
    { cwd: directory },
  );
  return {
    key: await readFile(path.join(directory, 'key.pem')),
    cert: await readFile(path.join(directory, 'certificate.pem')),
  };
}

/** The compiled server as a child process. It keeps its ports across restarts. */
class Replica {
  output = '';
  /** The end of the output of each process that exited without a signal. */
  crashOutputs = [];

  constructor(variables) {
    this.variables = variables;
    this.port = variables.PORT;
    this.baseUrl = `http://127.0.0.1:${variables.PORT}`;
    this.apiClient = new ApiClient(this.baseUrl);
  }

  async start() {
    this.process = spawn('sh', ['-c', `exec ${rootPackage.scripts.start}`], {
      cwd: RELEASE_DIRECTORY,
      env: this.variables,
    });
    this.exited = once(this.process, 'exit');
    this.process.stdout.on('data', (chunk) => (this.output += chunk));
    this.process.stderr.on('data', (chunk) => (this.output += chunk));
    this.process.once('close', (_exitCode, signal) => {
      if (!signal) {
        this.crashOutputs.push(this.output.slice(-2000));
      }
    });
    await vi.waitFor(() => getSuccessBody(this.apiClient.get('/health')), {
      timeout: 60_000,
      interval: 100,
    });
  }

  async stop(signal = 'SIGKILL') {
    this.process.kill(signal);
    await this.exited;
  }
}

/** An empty database, a media directory, and an HTTPS server as SMS provider and gateway. */
export class Deployment {
  cleanupSteps = [];

  constructor({ paymentGateway, smsSender }) {
    this.paymentGateway = paymentGateway;
    this.smsSender = smsSender;
  }

  async start() {
    this.directory = await mkdtemp(path.join(tmpdir(), 'holgabun-deployment-'));
    this.cleanupSteps.push(() => rm(this.directory, { recursive: true }));
    this.https = await createCertificate(this.directory);
    const provider = await startProviderServer(this);
    this.cleanupSteps.push(provider.close);

    const databaseUrl = await this.createEmptyDatabase();
    this.variables = {
      ...createProductionVariables({
        databaseUrl,
        mediaDirectory: path.join(this.directory, 'media'),
        providerUrl: provider.baseUrl,
      }),
      PATH: process.env.PATH,
      NODE_EXTRA_CA_CERTS: path.join(this.directory, 'certificate.pem'),
      TRUSTED_PROXIES: '127.0.0.1',
    };
  }

  async createEmptyDatabase() {
    const databaseUrl = generateDatabaseUrl();
    await createDatabase(databaseUrl);
    this.cleanupSteps.push(() => dropDatabase(databaseUrl));
    return databaseUrl;
  }

  async startReplica(variables) {
    const replica = new Replica({
      ...this.variables,
      PORT: await getPort(),
      METRICS_PORT: await getPort(),
      ...variables,
    });
    this.cleanupSteps.push(() => replica.stop());
    await replica.start();
    return replica;
  }

  runScript(name, scriptArguments = []) {
    return runProgram('npm', ['run', '--silent', name, '--', ...scriptArguments], {
      cwd: RELEASE_DIRECTORY,
      env: { ...process.env, ...this.variables },
    });
  }

  async stop() {
    for (const cleanUp of this.cleanupSteps.toReversed()) {
      await cleanUp();
    }
  }
}
