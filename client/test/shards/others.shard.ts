import { describeShard } from './describe-shard';

describeShard('others');
