import { describeShard } from './describe-shard';

describeShard('disposal');
