import { describeShard } from './describe-shard';

describeShard('mechanisms');
