import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { Photo } from '@holgabun/contracts/common/photos';
import { sequenceNoSchema } from '@holgabun/contracts/messaging/chat';
import type { OperatorTicketMessage } from '@holgabun/contracts/support/operator-tickets';
import type { TicketMessage } from '@holgabun/contracts/support/tickets';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../../platform/clock.ts';
import { EncryptionService } from '../../../platform/crypto/encryption.service.ts';
import { decodeCursor, mapPage, toPage } from '../../../platform/database/pagination.ts';
import { PhotosService, selectPhotos } from '../../../platform/media/photos.service.ts';
import { TicketMessageEntity } from './ticket-message.entity.ts';
import { TicketEntity } from './ticket.entity.ts';

const messageCursorSchema = z.tuple([sequenceNoSchema]);

type NewMessage = Pick<TicketMessageEntity, 'id' | 'text'> &
  Partial<Pick<TicketMessageEntity, 'operatorId' | 'photoIds' | 'feeItem' | 'clientMessageId'>>;

function toTicketMessage(
  message: TicketMessageEntity,
  userId: string,
  photos: Photo[],
): TicketMessage {
  return {
    id: message.id,
    ticketId: message.ticketId,
    senderId: message.operatorId ? null : userId,
    text: message.text,
    photos,
    feeItem: message.feeItem,
    sequenceNo: message.sequenceNo,
    clientMessageId: message.clientMessageId,
    sentAt: message.sentAt.toISOString(),
  };
}

/** Stores and reads the messages of a ticket to which the caller has checked access. */
@Injectable()
export class TicketMessagesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly encryption: EncryptionService,
    private readonly photos: PhotosService,
  ) {}

  /** The lock on `ticket` makes messages commit in the order of their sequence numbers. */
  async appendMessage(
    manager: EntityManager,
    ticket: TicketEntity,
    newMessage: NewMessage,
  ): Promise<TicketMessage> {
    const {
      id,
      text,
      operatorId = null,
      photoIds = [],
      feeItem = null,
      clientMessageId = null,
    } = newMessage;
    ticket.messageCount += 1;
    const message = {
      id,
      ticketId: ticket.id,
      operatorId,
      text,
      photoIds,
      feeItem,
      sequenceNo: ticket.messageCount,
      clientMessageId,
      sentAt: this.clock.now(),
    };
    await manager.insert(TicketMessageEntity, message);
    await manager.update(TicketEntity, ticket.id, { messageCount: ticket.messageCount });
    await this.photos.attachPhotos(manager, ticket.userId, photoIds, ticket.id);
    return toTicketMessage(message, ticket.userId, await this.photos.findPhotos(manager, photoIds));
  }

  async findMessage(id: string): Promise<TicketMessage | null> {
    const { manager } = this.dataSource;
    const message = await manager.findOneBy(TicketMessageEntity, { id });
    if (!message) {
      return null;
    }
    const { userId } = await manager.findOneByOrFail(TicketEntity, { id: message.ticketId });
    return toTicketMessage(
      message,
      userId,
      await this.photos.findPhotos(manager, message.photoIds),
    );
  }

  /** Newest first. */
  async listMessages(
    { id: ticketId, userId }: Pick<TicketEntity, 'id' | 'userId'>,
    { cursor, limit }: PageQuery,
  ): Promise<Page<OperatorTicketMessage>> {
    const { manager } = this.dataSource;
    const [endSequenceNo] = cursor ? decodeCursor(cursor, messageCursorSchema) : [];
    const messages = await manager
      .createQueryBuilder(TicketMessageEntity, 'message')
      .leftJoinAndSelect('message.operator', 'operator')
      .where({
        ticketId,
        ...(endSequenceNo !== undefined && { sequenceNo: LessThan(endSequenceNo) }),
      })
      .orderBy('message.sequenceNo', 'DESC')
      .limit(limit + 1)
      .getMany();
    const page = toPage(messages, limit, (message) => [message.sequenceNo]);
    const photosById = await this.photos.findPhotosById(
      manager,
      page.items.flatMap((message) => message.photoIds),
    );
    return mapPage(page, (message) => ({
      ...toTicketMessage(message, userId, selectPhotos(photosById, message.photoIds)),
      text: this.encryption.decryptText(message.encryptedText ?? null) ?? message.text,
      operatorName: message.operator?.name ?? null,
    }));
  }
}
