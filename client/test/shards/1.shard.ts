import { describeShard } from './describe-shard';

describeShard(1);
