import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False when the phone has no network or the API does not respond. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
