import { PARTNER_RECORD_TYPES } from '@holgabun/contracts/billing/payouts';
import type { PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ChatThreadsService } from '../../messaging/chat/chat-threads.service.ts';
import type { PartnerEntity } from '../accounts/partner.entity.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import type { Trade } from './trade.ts';

@Injectable()
export class TradePartiesService {
  constructor(
    private readonly chatThreads: ChatThreadsService,
    private readonly partners: PartnersService,
  ) {}

  /** Requires an approved partner of `kind`, except that a partner can always open their own `trade`. */
  async getViewingPartner(
    manager: EntityManager,
    userId: string,
    kind: PartnerKind,
    trade: Trade | null,
  ): Promise<PartnerEntity> {
    const partner = trade?.partnerId ? await this.partners.findPartner(manager, userId) : null;
    return partner && partner.id === trade?.partnerId
      ? partner
      : this.partners.getApprovedPartner(manager, userId, kind);
  }

  /** Returns the id of the chat between the seller of a locked `trade` and `partner`. */
  openThread(manager: EntityManager, trade: Trade, partner: PartnerEntity): Promise<string> {
    return this.chatThreads.openThread(manager, {
      recordId: trade.id,
      title: trade.getSubject().title,
      // A thread outlives the partner's access to the photos of the seller's home.
      coverPhotoId: null,
      owner: { userId: trade.userId, recordType: trade.recordType },
      counterpart: {
        userId: partner.userId,
        recordType: PARTNER_RECORD_TYPES[trade.recordType],
        businessName: partner.businessName,
      },
    });
  }
}
