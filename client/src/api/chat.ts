import type {
  ChatMessage,
  ChatThread,
  ChatThreadDetail,
  SendMessageRequest,
} from '@holgabun/contracts/messaging/chat';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson, postJson } from './client';

export const chatKeys = {
  root: 'chat_thread',
  list: ['chat_thread', 'list'],
  getMessagesKey: (threadId: string) => ['chat_thread', threadId, 'messages'],
  getDetailKey: (threadId: string) => ['chat_thread', threadId],
};

const MESSAGE_PAGE_SIZE = 40;

export function listChatThreads(cursor?: string): Promise<Page<ChatThread>> {
  return getJson('/chat', { cursor });
}

export function getChatThread(threadId: string): Promise<ChatThreadDetail> {
  return getJson(`/chat/${threadId}`);
}

export function markThreadRead(threadId: string, sequenceNo: number): Promise<ChatThread> {
  return postJson(`/chat/${threadId}/read`, { sequenceNo });
}

export function listChatMessages(threadId: string, cursor?: string): Promise<Page<ChatMessage>> {
  return getJson(`/chat/${threadId}/messages`, { cursor, limit: MESSAGE_PAGE_SIZE });
}

export function sendChatMessage(
  threadId: string,
  request: Required<SendMessageRequest>,
): Promise<ChatMessage> {
  const headers = { 'Idempotency-Key': request.clientMessageId };
  return postJson(`/chat/${threadId}/messages`, request, { headers });
}
