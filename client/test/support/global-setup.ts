import { startTemporaryApis, type TemporaryApis } from '../../dev/local-servers/temporary-apis';

declare global {
  var testApis: TemporaryApis;
}

export default async function startTestApis({ maxWorkers }: { maxWorkers: number }) {
  globalThis.testApis = await startTemporaryApis(maxWorkers);
  for (const [index, url] of globalThis.testApis.urls.entries()) {
    process.env[`TEST_API_URL_${index + 1}`] = url;
  }
}
