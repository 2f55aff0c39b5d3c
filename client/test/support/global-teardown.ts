export default async function stopTestApis() {
  await Promise.all(globalThis.testApis.map((api) => api.stop()));
}
