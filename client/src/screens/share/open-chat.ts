import type { PickupRequest } from '@holgabun/contracts/share/pickup-requests';
import { router } from 'expo-router';
import { getRecordHref } from '../../utils/record-links';

export function openChat({ threadId }: PickupRequest): void {
  if (threadId) {
    router.push(getRecordHref('chat_thread', threadId));
  }
}
