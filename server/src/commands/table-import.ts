import { readFile, stat } from 'node:fs/promises';
import { ApiError, PayloadTooLargeError } from '../platform/http/api-error.ts';
import { BYTES_PER_MEGABYTE } from '../platform/http/uploaded-file.ts';
import { runCommand } from './run-command.ts';

// Enough for the row limit in any supported encoding.
const MAX_FILE_MEGABYTES = 64;

export async function readTableFile(filePath: string): Promise<Buffer> {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new PayloadTooLargeError('file', `${MAX_FILE_MEGABYTES} MB`);
  }
  return readFile(filePath);
}

/** Like `runCommand`, and prints `usage` after the reason for a refused file or option. */
export function runImportCommand(usage: string, importTable: () => Promise<void>): void {
  runCommand(async () => {
    try {
      await importTable();
    } catch (error) {
      throw error instanceof ApiError
        ? new Error(`Nothing was imported: ${error.message}\n${usage}`)
        : error;
    }
  });
}
