import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';

@Injectable()
export class ChatPersonalDataService implements PersonalDataProvider {
  /** The rows stay without their text, so that the other user's thread keeps its order. */
  async purgeRecords(manager: EntityManager, senderId: string): Promise<void> {
    await manager.update(ChatMessageEntity, { senderId }, { text: '' });
  }

  async exportRecords(manager: EntityManager, senderId: string): Promise<Record<string, unknown>> {
    const chatMessages = await manager.find(ChatMessageEntity, {
      select: { id: true, threadId: true, text: true, sentAt: true },
      where: { senderId },
      order: { sentAt: 'ASC' },
    });
    return { chatMessages };
  }
}
