import { readdirSync } from 'node:fs';
import path from 'node:path';
import '../support';

const TEST_DIRECTORY = path.resolve(__dirname, '..');

/** Divided so that the shards take about equal time. `others` has every unlisted directory. */
const DIRECTORIES_BY_SHARD = {
  mechanisms: ['api', 'forms', 'privacy', 'responsiveness', 'tabs'],
  disposal: [
    'acceptance',
    'addresses',
    'carry-out',
    'construction',
    'dictionary',
    'disposal-plans',
    'donations',
    'orders',
  ],
  // These files replace modules, so each runs in its own Jest environment and in no shard.
  none: ['native'],
};

function getShardName(file: string) {
  const [directory] = file.split(path.sep);
  const shardNames = Object.keys(DIRECTORIES_BY_SHARD);
  return shardNames.find((name) => DIRECTORIES_BY_SHARD[name].includes(directory)) ?? 'others';
}

/** Runs the shard's test files in one Jest environment, which loads the app only once. */
export function describeShard(shardName: 'mechanisms' | 'disposal' | 'others') {
  const files = readdirSync(TEST_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.test\.tsx?$/.test(file) && getShardName(file) === shardName)
    .sort();
  describe.each(files)('%s', (file) => {
    require(path.join(TEST_DIRECTORY, file));
  });
}
