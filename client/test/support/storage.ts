import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitForCacheWrites } from './query-timers';

/** Returns the query cache and the drafts as one text, once pending writes have finished. */
export async function readDeviceStorage() {
  await waitForCacheWrites();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
