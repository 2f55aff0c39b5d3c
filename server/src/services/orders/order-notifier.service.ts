import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import type { OrderEntity } from './order.entity.ts';

function buildParams({ lines, address, putOutDate, totalKrw }: OrderEntity): MessageParams {
  const line =
    lines.find(({ sizeCorrection }) => sizeCorrection) ??
    lines.find(({ collectionFailure }) => collectionFailure) ??
    lines[0];
  const itemName = line?.itemName ?? '';
  return {
    title: itemName,
    itemName,
    englishName: line?.englishName ?? itemName,
    neighborhood: address.neighborhood,
    date: putOutDate,
    amountKrw: totalKrw,
  };
}

@Injectable()
export class OrderNotifier {
  constructor(private readonly notifications: NotificationsService) {}

  /** An entry names the order's first corrected or failed line, or else its first line. */
  async notifyResidents(
    manager: EntityManager,
    orders: OrderEntity[],
    type: NotificationType,
    extraParams: MessageParams = {},
  ): Promise<void> {
    await this.notifications.notifyUsers(
      manager,
      orders.map((order) => ({
        userId: order.userId,
        type,
        recordType: 'order',
        recordId: order.id,
        params: { ...buildParams(order), ...extraParams },
      })),
    );
  }
}
