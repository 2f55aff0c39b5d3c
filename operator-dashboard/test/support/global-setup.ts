import { startTemporaryApis } from '../../../client/dev/local-servers/temporary-apis';

/** Starts one API with its own database for each worker. */
export default async function startTestApis({ workers }) {
  const { urls, stop } = await startTemporaryApis(workers);
  for (const [index, url] of urls.entries()) {
    process.env[`TEST_API_URL_${index}`] = url;
  }
  return stop;
}
