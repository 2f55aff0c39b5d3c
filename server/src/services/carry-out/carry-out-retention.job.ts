import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { ChatMessagesService } from '../../messaging/chat/chat-messages.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { ReviewsService } from '../../partners/accounts/reviews.service.ts';
import { LedgerService } from '../../partners/settlements/ledger.service.ts';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { ExtraChargeEntity } from './changes/extra-charge.entity.ts';
import { ClaimEntity } from './claims/claim.entity.ts';
import { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';
import { lockExpiredClaimIds, lockExpiredRequestIds } from './retention-queries.ts';

/** Deletes claims and requests at the end of their retention periods. */
@Injectable()
export class CarryOutRetentionJob implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly chatMessages: ChatMessagesService,
    private readonly jobs: JobsService,
    private readonly ledger: LedgerService,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly reviews: ReviewsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_carry_out_records',
      frequency: 'hourly',
      run: async () => {
        await processInBatches(this.dataSource, (manager, batchSize) =>
          this.deleteClaims(manager, batchSize),
        );
        await processInBatches(this.dataSource, (manager, batchSize) =>
          this.deleteRequests(manager, batchSize),
        );
      },
    });
  }

  private async deleteClaims(manager: EntityManager, batchSize: number): Promise<number> {
    const claimIds = await lockExpiredClaimIds(manager, this.clock.now(), batchSize);
    await this.statusHistory.deleteChanges(manager, claimIds);
    await this.photos.detachPhotos(manager, claimIds);
    await manager.delete(ClaimEntity, { id: Any(claimIds) });
    return claimIds.length;
  }

  /** The foreign keys delete the quotes and the extra charges. */
  private async deleteRequests(manager: EntityManager, batchSize: number): Promise<number> {
    const requestIds = await lockExpiredRequestIds(manager, this.clock.now(), batchSize);
    const charges = await manager.findBy(ExtraChargeEntity, { requestId: Any(requestIds) });
    const chargeIds = charges.map((charge) => charge.id);
    await this.statusHistory.deleteChanges(manager, [...requestIds, ...chargeIds]);
    await this.notifications.deleteNotifications(manager, requestIds);
    await this.photos.detachPhotos(manager, requestIds);
    await this.chatMessages.deleteChats(manager, requestIds);
    await this.reviews.deleteReviews(manager, requestIds);
    await this.ledger.deleteEntries(manager, requestIds);
    await manager.delete(CarryOutRequestEntity, { id: Any(requestIds) });
    return requestIds.length;
  }
}
