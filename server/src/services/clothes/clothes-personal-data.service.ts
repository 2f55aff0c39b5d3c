import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, IsNull } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { anonymizeAddress } from '../../catalog/addresses/anonymize-address.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { toClothesPickup } from './clothes-responses.ts';
import { ClothesStatusService } from './clothes-status.service.ts';

/** A partner's own deletion request releases their pickups through the suspension handler. */
@Injectable()
export class ClothesPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly clock: Clock,
    private readonly clothesStatus: ClothesStatusService,
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const count = await manager.countBy(ClothesPickupEntity, { userId, status: 'booked' });
    return [{ recordType: 'clothes_pickup', count, refundKrw: 0 }];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const pickups = await manager.find(ClothesPickupEntity, {
      where: { userId, status: 'booked' },
      lock: { mode: 'pessimistic_write' },
    });
    for (const pickup of pickups) {
      await this.clothesStatus.cancelPickup(manager, pickup, SYSTEM_ACTOR);
    }
  }

  /** A pickup that is a partner's assignment stays, without the address and the photos taken there. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const unclaimedPickups = await manager.findBy(ClothesPickupEntity, {
      userId,
      partnerId: IsNull(),
    });
    const unclaimedIds = unclaimedPickups.map((pickup) => pickup.id);
    await this.statusHistory.deleteChanges(manager, unclaimedIds);
    await this.notifications.deleteNotifications(manager, unclaimedIds);
    await manager.delete(ClothesPickupEntity, { id: Any(unclaimedIds) });

    for (const pickup of await manager.findBy(ClothesPickupEntity, { userId })) {
      await this.photos.deletePhotos(manager, pickup.scalePhotoIds);
      await this.statusHistory.eraseReasons(manager, [pickup.id]);
      await this.notifications.deleteNotifications(manager, [pickup.id]);
      await manager.update(ClothesPickupEntity, pickup.id, {
        address: anonymizeAddress(pickup.address),
        scalePhotoIds: [],
      });
    }

    const partner = await this.partners.findPartner(manager, userId);
    if (partner) {
      const assignments = await manager.findBy(ClothesPickupEntity, { partnerId: partner.id });
      const assignmentIds = assignments.map((assignment) => assignment.id);
      await this.statusHistory.eraseReasons(manager, assignmentIds);
    }
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const pickups = await manager.findBy(ClothesPickupEntity, { userId });
    return { clothesPickups: pickups.map((pickup) => toClothesPickup(pickup, this.clock.now())) };
  }
}
