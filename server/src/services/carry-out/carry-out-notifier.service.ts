import { formatItemsTitle } from '@holgabun/contracts/carry-out/item-list';
import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { QuoteEntity } from './quotes/quote.entity.ts';
import type { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';

interface PartnerMessage {
  partnerIds: string[];
  type: NotificationType;
  params?: MessageParams;
}

function buildRequestParams({ items, address, date }: CarryOutRequestEntity): MessageParams {
  return { title: formatItemsTitle(items), neighborhood: address.neighborhood, date };
}

@Injectable()
export class CarryOutNotifier {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly realtime: RealtimeService,
  ) {}

  notifyResident(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    type: NotificationType,
    params?: MessageParams,
  ): Promise<void> {
    return this.notifyResidents(manager, [request], type, params);
  }

  notifyResidents(
    manager: EntityManager,
    requests: CarryOutRequestEntity[],
    type: NotificationType,
    params?: MessageParams,
  ): Promise<void> {
    return this.notifications.notifyUsers(
      manager,
      requests.map((request) => ({
        userId: request.userId,
        type,
        recordType: 'carry_out',
        recordId: request.id,
        params: { ...buildRequestParams(request), ...params },
      })),
    );
  }

  async notifyPartners(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    { partnerIds, type, params }: PartnerMessage,
  ): Promise<void> {
    const userIds = await this.partners.findUserIds(manager, partnerIds);
    await this.notifications.notifyUsers(
      manager,
      userIds.map((userId) => ({
        userId,
        type,
        recordType: 'carry_out_job',
        recordId: request.id,
        params: { ...buildRequestParams(request), ...params },
      })),
    );
  }

  /** Notifies the booked partner or, before a booking, each partner who quoted. */
  async notifyInvolvedPartners(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    type: NotificationType,
  ): Promise<void> {
    const quotes = await manager.findBy(QuoteEntity, { requestId: request.id });
    const partnerIds = request.partnerId
      ? [request.partnerId]
      : quotes.map((quote) => quote.partnerId);
    await this.notifyPartners(manager, request, { partnerIds, type });
  }

  /** Refreshes the resident's open app, without an inbox entry. */
  publishToResident(manager: EntityManager, { id, userId }: CarryOutRequestEntity): void {
    this.realtime.publishChange(manager, [userId], { recordType: 'carry_out', recordId: id });
  }
}
