import { startTemporaryApi } from '../../../client/dev/local-servers/temporary-api';

/** Starts one API with its own database for each worker. */
export default async function startTestApis({ workers }) {
  const apis = await Promise.all(Array.from({ length: workers }, startTemporaryApi));
  for (const [index, { url }] of apis.entries()) {
    process.env[`TEST_API_URL_${index}`] = url;
  }
  return () => Promise.all(apis.map((api) => api.stop()));
}
