import type { ChatMessage, ChatThread, ChatThreadDetail } from '@holgabun/contracts/messaging/chat';
import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import {
  chatKeys,
  getChatThread,
  listChatMessages,
  listChatThreads,
  markThreadRead,
} from '../api/chat';
import { useApiMutation } from './use-api-mutation';
import { useIsOnline } from './use-is-online';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useChatThreads(): PagedQuery<ChatThread> {
  return usePagedQuery({ queryKey: chatKeys.list, fetchPage: listChatThreads });
}

export function useChatThread(threadId: string): UseQueryResult<ChatThreadDetail> {
  return useQuery({
    queryKey: chatKeys.getDetailKey(threadId),
    queryFn: () => getChatThread(threadId),
  });
}

/** Newest first. */
export function useChatMessages(threadId: string): PagedQuery<ChatMessage> {
  return usePagedQuery({
    queryKey: chatKeys.getMessagesKey(threadId),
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
    invalidates: [chatKeys.root],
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
