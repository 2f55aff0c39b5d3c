import type { LocalServer } from '../../dev/local-servers/server-process';
import { startTemporaryApi } from '../../dev/local-servers/temporary-api';

declare global {
  var testApis: LocalServer[];
}

export default async function startTestApis({ maxWorkers }: { maxWorkers: number }) {
  globalThis.testApis = await Promise.all(Array.from({ length: maxWorkers }, startTemporaryApi));
  for (const [index, { url }] of globalThis.testApis.entries()) {
    process.env[`TEST_API_URL_${index + 1}`] = url;
  }
}
