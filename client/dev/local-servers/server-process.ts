import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export interface LocalServer {
  url: string;
  stop(): Promise<void>;
}

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

interface ServerProcessOptions {
  nodeArguments: string[];
  directory: string;
  environment: Record<string, string>;
  readinessUrl: string;
}

/** Starts a Node process and waits until it responds. Returns a function that kills it. */
export async function startServerProcess(options: ServerProcessOptions): Promise<() => void> {
  const child = spawn(process.execPath, options.nodeArguments, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const killProcess = (): void => void child.kill('SIGKILL');
  process.once('exit', killProcess);

  while (!(await isResponding(options.readinessUrl))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`node ${options.nodeArguments.join(' ')} exited before it was ready`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return killProcess;
}
