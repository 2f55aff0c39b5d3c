import type { MessageParams } from '@holgabun/contracts/common/errors';
import { getPickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { assertPickupDate } from '../pickup-dates.ts';
import { DONATION_LIFECYCLE, DonationEntity } from './donation.entity.ts';

/** The changes that donors and operators share. Each takes a locked donation. */
@Injectable()
export class DonationStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  lockDonation(
    manager: EntityManager,
    where: { id: string; userId?: string },
  ): Promise<DonationEntity> {
    return lockRecord(manager, DonationEntity, where, 'donation');
  }

  async rescheduleDonation(
    manager: EntityManager,
    donation: DonationEntity,
    pickupDate: string,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    assertStatus(donation.status, 'booked');
    assertPickupDate('pickupDate', pickupDate, getPickupDateRange(this.clock.now()));
    await manager.update(DonationEntity, donation.id, { pickupDate });
    donation.pickupDate = pickupDate;
    await this.statusHistory.recordChange(manager, [donation.id], {
      status: 'rescheduled',
      actor,
      reason,
    });
    if (actor.type === 'operator') {
      await this.notifyDonor(manager, donation, 'donation_rescheduled');
    }
  }

  async cancelDonation(
    manager: EntityManager,
    donation: DonationEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, [donation], {
      status: 'cancelled',
      actor,
      reason,
    });
    if (actor.type === 'operator') {
      await this.notifyDonor(manager, donation, 'donation_cancelled');
    }
  }

  notifyDonor(
    manager: EntityManager,
    donation: DonationEntity,
    type: NotificationType,
    params?: MessageParams,
  ): Promise<void> {
    const { id, userId, kind, address, collectedDate, pickupDate } = donation;
    const subject = {
      title: kind,
      neighborhood: address.neighborhood,
      date: collectedDate ?? pickupDate,
    };
    return this.notifications.notifyUsers(manager, [
      { userId, type, recordType: 'donation', recordId: id, params: { ...subject, ...params } },
    ]);
  }
}
