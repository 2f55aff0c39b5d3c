import { randomUUID } from 'node:crypto';
import type { RecordType } from '@holgabun/contracts/common/records';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, LessThan } from 'typeorm';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { Clock } from '../../platform/clock.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { BlocksService } from '../blocks/blocks.service.ts';
import { ChatParticipantEntity } from './chat-participant.entity.ts';
import { ChatThreadEntity } from './chat-thread.entity.ts';

/** What a thread shows of its record. `title` must hold no address and no person's name. */
interface NewParticipant {
  userId: string;
  /** The type under which this user opens the record, such as `carry_out` or `carry_out_job`. */
  recordType: RecordType;
}

export interface NewThread extends Pick<ChatThreadEntity, 'title' | 'coverPhotoId'> {
  recordId: string;
  /** Defaults to `recordId`. */
  subjectId?: string;
  owner: NewParticipant;
  counterpart: NewParticipant & { businessName?: string };
}

/** Threads and their read state. */
@Injectable()
export class ChatThreadsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
  ) {}

  /**
   * Returns the id of the record's thread with `counterpart`, and creates it on the first call.
   * The caller holds the lock of the record.
   */
  async openThread(
    manager: EntityManager,
    { recordId, subjectId = recordId, owner, counterpart, title, coverPhotoId }: NewThread,
  ): Promise<string> {
    const counterpartId = counterpart.userId;
    const existingThread = await manager.findOneBy(ChatThreadEntity, { recordId, counterpartId });
    if (existingThread) {
      return existingThread.id;
    }
    const threadId = randomUUID();
    await manager.insert(ChatThreadEntity, {
      id: threadId,
      recordId,
      ownerId: owner.userId,
      counterpartId,
      counterpartName: counterpart.businessName,
      subjectId,
      title,
      coverPhotoId,
      messageCount: 0,
    });
    const initialState = {
      threadId,
      lastSequenceNo: 0,
      readSequenceNo: 0,
      updatedAt: this.clock.now(),
    };
    await manager.insert(ChatParticipantEntity, [
      { ...initialState, ...owner, otherUserId: counterpartId },
      { ...initialState, ...counterpart, otherUserId: owner.userId },
    ]);
    this.publishThreadChange(manager, [owner.userId, counterpartId], threadId);
    return threadId;
  }

  /** Applies an edit of a record to each of its threads. */
  async updateTitles(manager: EntityManager, subjectId: string, title: string): Promise<void> {
    await manager.update(ChatThreadEntity, { subjectId }, { title });
  }

  async removeCoverPhotos(manager: EntityManager, subjectIds: string[]): Promise<void> {
    await manager.update(ChatThreadEntity, { subjectId: Any(subjectIds) }, { coverPhotoId: null });
  }

  /** Throws unless `userId` is a participant of the thread. */
  async getParticipant(
    manager: EntityManager,
    userId: string,
    threadId: string,
  ): Promise<ChatParticipantEntity> {
    const participant = await manager.findOneBy(ChatParticipantEntity, { threadId, userId });
    if (!participant) {
      throw new NotFoundError('chat thread', threadId);
    }
    return participant;
  }

  async markThreadRead(userId: string, threadId: string, sequenceNo: number): Promise<void> {
    const { manager } = this.dataSource;
    const { lastSequenceNo, otherUserId } = await this.getParticipant(manager, userId, threadId);
    const readSequenceNo = Math.min(sequenceNo, lastSequenceNo);
    const { affected } = await manager.update(
      ChatParticipantEntity,
      { threadId, userId, readSequenceNo: LessThan(readSequenceNo) },
      { readSequenceNo },
    );
    if (affected) {
      this.publishThreadChange(manager, [otherUserId], threadId);
    }
  }

  /** Omits the threads that are blocked or fully read. */
  async countUnreadMessagesByThreadId(userId: string): Promise<Record<string, number>> {
    const { manager } = this.dataSource;
    const participants = await manager
      .createQueryBuilder(ChatParticipantEntity, 'participant')
      .where({ userId })
      .andWhere('participant.readSequenceNo < participant.lastSequenceNo')
      .getMany();
    if (participants.length === 0) {
      return {};
    }
    const hiddenUserIds = await this.blocks.findHiddenUserIds(manager, userId);
    return Object.fromEntries(
      participants
        .filter(({ otherUserId }) => !hiddenUserIds.includes(otherUserId))
        .map((row) => [row.threadId, row.lastSequenceNo - row.readSequenceNo]),
    );
  }

  publishThreadChange(manager: EntityManager, userIds: string[], threadId: string): void {
    this.realtime.publishChange(manager, userIds, {
      recordType: 'chat_thread',
      recordId: threadId,
    });
  }
}
