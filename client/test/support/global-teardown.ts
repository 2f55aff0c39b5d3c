export default async function stopTestApis() {
  await globalThis.testApis.stop();
}
