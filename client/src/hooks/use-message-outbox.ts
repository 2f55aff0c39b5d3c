import type { Page } from '@holgabun/contracts/common/pagination';
import type { ChatMessage, SendMessageRequest } from '@holgabun/contracts/messaging/chat';
import {
  type InfiniteData,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { getErrorMessage, hasErrorCode } from '../api/api-error';
import { invalidateRecords } from '../api/query-cache';
import { i18n } from '../localization/i18n';
import { announceText, showErrorToast } from '../services/feedback';
import { draftPhotosSchema } from '../store/draft-photos';
import { useSubmitWithPhotos } from './use-photo-uploads';
import { useStoredValue } from './use-stored-value';

const outboxEntrySchema = z.object({
  clientMessageId: z.string(),
  text: z.string(),
  photos: draftPhotosSchema.default([]),
});
const outboxSchema = z.array(outboxEntrySchema);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type MessageContent = Omit<OutboxEntry, 'clientMessageId'>;

/** The fields that the outbox and the message list read. `senderId` is null unless a user sent it. */
export interface ConversationMessage extends Omit<ChatMessage, 'threadId' | 'senderId'> {
  senderId: string | null;
}

type MessagePages = InfiniteData<Page<ConversationMessage>>;

export interface MessageOutboxOptions {
  conversationId: string;
  /** The key of the paged query that holds `history`. Its root is refetched after each attempt. */
  messagesKey: readonly string[];
  /** Newest first. */
  history: ConversationMessage[] | undefined;
  /** Must use `clientMessageId` as the idempotency key. */
  postMessage: (request: Required<SendMessageRequest>) => Promise<ConversationMessage>;
}

export interface MessageOutbox {
  /** Messages that are not in the history yet, oldest first. */
  entries: OutboxEntry[];
  /** An entry that is not being sent has failed. */
  isSending: (entry: OutboxEntry) => boolean;
  sendMessage: (content: MessageContent) => void;
  resendEntry: (entry: OutboxEntry) => void;
  discardEntry: (entry: OutboxEntry) => void;
}

function prependMessage(data: MessagePages, message: ConversationMessage): MessagePages {
  const [firstPage, ...olderPages] = data.pages;
  if (!firstPage || firstPage.items.some((item) => item.sequenceNo >= message.sequenceNo)) {
    return data;
  }
  return {
    ...data,
    pages: [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages],
  };
}

/** A connection failure shows only on the entry. A rejection also shows its reason. */
function reportSendFailure(error: Error): void {
  if (hasErrorCode(error, 'NETWORK_UNAVAILABLE', 'REQUEST_TIMEOUT')) {
    announceText(i18n.t('chat.sendFailed'));
  } else {
    showErrorToast(getErrorMessage(error));
  }
}

/** Keeps each message on the phone until it is in `history`, so that a failure or a restart loses none. */
export function useMessageOutbox(options: MessageOutboxOptions): MessageOutbox {
  const { conversationId, messagesKey, history, postMessage } = options;
  const queryClient = useQueryClient();
  const submitWithPhotos = useSubmitWithPhotos();
  const [storedEntries, setStoredEntries] = useStoredValue(
    `chat-outbox/${conversationId}`,
    outboxSchema,
  );
  const entries = useMemo(() => {
    const deliveredIds = new Set(history?.map((message) => message.clientMessageId));
    return storedEntries?.filter((entry) => !deliveredIds.has(entry.clientMessageId)) ?? [];
  }, [history, storedEntries]);

  useEffect(() => {
    if (storedEntries && entries.length < storedEntries.length) {
      setStoredEntries(entries.length > 0 ? entries : undefined);
    }
  }, [entries, setStoredEntries, storedEntries]);

  const mutationKey = ['message_outbox', conversationId];
  const { mutate: sendEntry } = useMutation({
    mutationKey,
    // The mutations of one scope run in series, which keeps the messages in order.
    scope: { id: conversationId },
    mutationFn: ({ photos, ...fields }: OutboxEntry) =>
      submitWithPhotos(photos, (getPhotoIds) =>
        postMessage({ ...fields, photoIds: getPhotoIds(photos) }),
      ),
    onSuccess(message) {
      queryClient.setQueryData<MessagePages>(
        messagesKey,
        (data) => data && prependMessage(data, message),
      );
    },
    onError: reportSendFailure,
    onSettled: () => void invalidateRecords(queryClient, messagesKey.slice(0, 1)),
  });
  const sendingIds = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => outboxEntrySchema.parse(state.variables).clientMessageId,
  });

  return {
    entries,
    isSending: (entry) => sendingIds.includes(entry.clientMessageId),
    sendMessage(content) {
      const entry = { ...content, clientMessageId: randomUUID() };
      sendEntry(entry);
      setStoredEntries([...entries, entry]);
    },
    resendEntry: sendEntry,
    discardEntry: (discardedEntry) =>
      setStoredEntries(entries.filter((entry) => entry !== discardedEntry)),
  };
}
