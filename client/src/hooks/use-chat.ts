import type { ChatMessage, ChatThread } from '@holgabun/contracts/messaging/chat';
import { focusManager, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { getChatThread, listChatMessages, listChatThreads, markThreadRead } from '../api/chat';
import { useApiMutation } from './use-api-mutation';
import { useIsOnline } from './use-is-online';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function getMessagesQueryKey(threadId: string): QueryKey {
  return ['chat_thread', threadId, 'messages'];
}

export function useChatThreads(): PagedQuery<ChatThread> {
  return usePagedQuery({ queryKey: ['chat_thread', 'list'], fetchPage: listChatThreads });
}

export function useChatThread(threadId: string): UseQueryResult<ChatThread> {
  return useQuery({ queryKey: ['chat_thread', threadId], queryFn: () => getChatThread(threadId) });
}

/** Newest first. */
export function useChatMessages(threadId: string): PagedQuery<ChatMessage> {
  return usePagedQuery({
    queryKey: getMessagesQueryKey(threadId),
    fetchPage: (cursor) => listChatMessages(threadId, cursor),
  });
}

/** Marks the messages up to `sequenceNo` as read while the user is looking at the screen. */
export function useReadMarker(
  { id, unreadCount }: ChatThread,
  sequenceNo: number | undefined,
): void {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const shouldMarkRead = useIsOnline() && isInForeground && unreadCount > 0;
  const { mutate: markRead } = useApiMutation({
    mutationFn: (readSequenceNo: number) => markThreadRead(id, readSequenceNo),
    invalidates: ['chat_thread'],
    hasInlineError: true,
  });

  useFocusEffect(
    useCallback(() => {
      if (shouldMarkRead && sequenceNo) {
        markRead(sequenceNo);
      }
    }, [markRead, sequenceNo, shouldMarkRead]),
  );
}
