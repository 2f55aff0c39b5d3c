import type { ChatMessage } from '@holgabun/contracts/messaging/chat';
import type { Page } from '@holgabun/contracts/common/pagination';
import {
  type InfiniteData,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { chatKeys, sendChatMessage } from '../api/chat';
import { invalidateRecords } from '../api/query-cache';
import { i18n } from '../localization/i18n';
import { announceText } from '../services/feedback';
import { useStoredValue } from './use-stored-value';

const outboxEntrySchema = z.object({ clientMessageId: z.string(), text: z.string() });
const outboxSchema = z.array(outboxEntrySchema);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

type MessagePages = InfiniteData<Page<ChatMessage>>;

export interface ChatOutbox {
  /** Messages that are not in the history yet, oldest first. */
  entries: OutboxEntry[];
  /** An entry that is not being sent has failed. */
  isSending: (entry: OutboxEntry) => boolean;
  sendText: (text: string) => void;
  resendEntry: (entry: OutboxEntry) => void;
  discardEntry: (entry: OutboxEntry) => void;
}

function prependMessage(data: MessagePages, message: ChatMessage): MessagePages {
  const [firstPage, ...olderPages] = data.pages;
  if (!firstPage || firstPage.items.some((item) => item.sequenceNo >= message.sequenceNo)) {
    return data;
  }
  return {
    ...data,
    pages: [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages],
  };
}

/** Keeps each message on the phone until it is in `history`, so that a failure or a restart loses none. */
export function useChatOutbox(threadId: string, history: ChatMessage[] | undefined): ChatOutbox {
  const queryClient = useQueryClient();
  const [storedEntries, setStoredEntries] = useStoredValue(`chat-outbox/${threadId}`, outboxSchema);
  const entries = useMemo(() => {
    const deliveredIds = new Set(history?.map((message) => message.clientMessageId));
    return storedEntries?.filter((entry) => !deliveredIds.has(entry.clientMessageId)) ?? [];
  }, [history, storedEntries]);

  useEffect(() => {
    if (storedEntries && entries.length < storedEntries.length) {
      setStoredEntries(entries.length > 0 ? entries : undefined);
    }
  }, [entries, setStoredEntries, storedEntries]);

  const mutationKey = ['chat_outbox', threadId];
  const { mutate: sendEntry } = useMutation({
    mutationKey,
    // The mutations of one scope run in series, which keeps the messages in order.
    scope: { id: threadId },
    mutationFn: (entry: OutboxEntry) => sendChatMessage(threadId, entry),
    onSuccess(message) {
      queryClient.setQueryData<MessagePages>(
        chatKeys.getMessagesKey(threadId),
        (data) => data && prependMessage(data, message),
      );
    },
    onError: () => announceText(i18n.t('chat.sendFailed')),
    onSettled: () => void invalidateRecords(queryClient, [chatKeys.root]),
  });
  const sendingIds = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => outboxEntrySchema.parse(state.variables).clientMessageId,
  });

  return {
    entries,
    isSending: (entry) => sendingIds.includes(entry.clientMessageId),
    sendText(text) {
      const entry = { clientMessageId: randomUUID(), text };
      sendEntry(entry);
      setStoredEntries([...entries, entry]);
    },
    resendEntry: sendEntry,
    discardEntry: (discardedEntry) =>
      setStoredEntries(entries.filter((entry) => entry !== discardedEntry)),
  };
}
