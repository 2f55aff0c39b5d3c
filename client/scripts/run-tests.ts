import concurrently from 'concurrently';
import { startTemporaryApis } from '../dev/local-servers/temporary-apis';

const TEST_PATTERNS_BY_SHARD = {
  mechanisms: 'mechanisms.shard',
  disposal: 'disposal.shard',
  others: 'others.shard test/native/ test/acceptance/',
};

/**
 * Runs each shard in its own Jest process, against its own API. Jest's workers would have to exit
 * within 500 ms, which is too short to release their memory on a busy machine.
 */
async function runShards(): Promise<void> {
  const shards = Object.entries(TEST_PATTERNS_BY_SHARD);
  const apis = await startTemporaryApis(shards.length);
  const commands = shards.map(([name, patterns], index) => ({
    name,
    command: `jest --runInBand --config jest.sharded.config.js ${patterns}`,
    env: {
      TEST_API_URL_1: apis.urls[index],
      // React allocates many short-lived objects. A larger young generation collects less often.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`,
    },
  }));
  try {
    await concurrently(commands, { group: true }).result;
  } catch {
    // Jest has printed the failures.
    process.exitCode = 1;
  } finally {
    await apis.stop();
  }
}

void runShards();
