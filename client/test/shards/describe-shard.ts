import { readdirSync } from 'node:fs';
import path from 'node:path';
import '../support';

const TEST_DIRECTORY = path.resolve(__dirname, '..');
const SHARD_COUNT = readdirSync(__dirname).filter((name) => name.endsWith('.shard.ts')).length;

/** The files of `native/` replace modules, so each of them needs its own Jest environment. */
function listTestFiles() {
  return readdirSync(TEST_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.test\.tsx?$/.test(file) && path.dirname(file) !== 'native')
    .sort();
}

/** Runs every `SHARD_COUNT`th test file in one Jest environment, which loads the app only once. */
export function describeShard(shardIndex: number) {
  const files = listTestFiles().filter((_file, index) => index % SHARD_COUNT === shardIndex);
  describe.each(files)('%s', (file) => {
    require(path.join(TEST_DIRECTORY, file));
  });
}
