import { createHash } from 'node:crypto';

/** Returns the Content-Security-Policy source that allows one inline script or style. */
export function toHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}
