import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** Reads a file of contracts/data, which resolves alike from the sources and the compiled build. */
export function readBundledFile(fileName: string): string {
  const filePath = createRequire(import.meta.url).resolve(`@holgabun/contracts/data/${fileName}`);
  return readFileSync(filePath, 'utf8');
}
