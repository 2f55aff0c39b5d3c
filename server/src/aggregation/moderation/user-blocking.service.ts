import type { BlockedUser } from '@holgabun/contracts/aggregation/moderation';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { ReservationsService } from '../../services/share/reservations.service.ts';

const AFFECTED_RECORD_TYPES = ['share_post', 'pickup_request', 'chat_thread'] as const;

@Injectable()
export class UserBlockingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly realtime: RealtimeService,
    private readonly reservations: ReservationsService,
  ) {}

  /** Stores the block, and ends every pickup request and reservation between the two users. */
  blockUser(blockerId: string, blockedId: string): Promise<BlockedUser> {
    return this.dataSource.transaction(async (manager) => {
      const blockedUser = await this.blocks.createBlock(manager, blockerId, blockedId);
      await this.reservations.endRequestsBetween(manager, blockerId, blockedId);
      for (const recordType of AFFECTED_RECORD_TYPES) {
        this.realtime.publishChange(manager, [blockerId, blockedId], {
          recordType,
          recordId: null,
        });
      }
      return blockedUser;
    });
  }
}
