import { existsSync } from 'node:fs';
import path from 'node:path';

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error('PATH has no chromium, chromium-browser or google-chrome');
  }
  return executablePath;
}
