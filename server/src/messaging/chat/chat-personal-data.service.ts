import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { streamRows } from '../../platform/database/row-stream.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';
import { ChatParticipantEntity } from './chat-participant.entity.ts';
import { ChatThreadEntity } from './chat-thread.entity.ts';

@Injectable()
export class ChatPersonalDataService implements PersonalDataProvider {
  /** The rows stay without their content, so that the other user's thread keeps its order. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const participants = await manager.findBy(ChatParticipantEntity, { userId });
    const id = Any(participants.map((participant) => participant.threadId));
    await manager.update(
      ChatThreadEntity,
      { id, ownerId: userId },
      { title: '', coverPhotoId: null },
    );
    await manager.update(
      ChatThreadEntity,
      { id, counterpartId: userId },
      { counterpartName: null },
    );
    await manager.update(ChatMessageEntity, { senderId: userId }, { text: '', photoIds: [] });
  }

  async exportRecords(manager: EntityManager, senderId: string): Promise<Record<string, unknown>> {
    const chatMessages = streamRows(
      manager.createQueryBuilder(ChatMessageEntity, 'message').where({ senderId }),
      'sentAt',
      ({ id, threadId, text, photoIds, sentAt }) => ({ id, threadId, text, photoIds, sentAt }),
    );
    return { chatMessages };
  }
}
