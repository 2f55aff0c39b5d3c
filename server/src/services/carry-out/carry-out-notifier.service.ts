import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import type { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';

interface PartnerMessage {
  partnerIds: string[];
  type: NotificationType;
  params?: MessageParams;
}

/** Every notification about a request has its `date` as a parameter. */
@Injectable()
export class CarryOutNotifier {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly realtime: RealtimeService,
  ) {}

  notifyResident(
    manager: EntityManager,
    { id, userId, date }: CarryOutRequestEntity,
    type: NotificationType,
    params?: MessageParams,
  ): Promise<void> {
    return this.notifications.notifyUsers(manager, [
      { userId, type, recordType: 'carry_out', recordId: id, params: { date, ...params } },
    ]);
  }

  async notifyPartners(
    manager: EntityManager,
    { id, date }: CarryOutRequestEntity,
    { partnerIds, type, params }: PartnerMessage,
  ): Promise<void> {
    const userIds = await this.partners.findUserIds(manager, partnerIds);
    await this.notifications.notifyUsers(
      manager,
      userIds.map((userId) => ({
        userId,
        type,
        recordType: 'carry_out_job',
        recordId: id,
        params: { date, ...params },
      })),
    );
  }

  /** Refreshes the resident's open app, without an inbox entry. */
  publishToResident(manager: EntityManager, { id, userId }: CarryOutRequestEntity): void {
    this.realtime.publishChange(manager, [userId], { recordType: 'carry_out', recordId: id });
  }
}
