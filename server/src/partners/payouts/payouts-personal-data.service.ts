import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { PartnersService } from '../accounts/partners.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { PayoutEntity } from './payout.entity.ts';
import { toPayout } from './payout-responses.ts';

@Injectable()
export class PayoutsPersonalDataService implements PersonalDataProvider {
  constructor(private readonly partners: PartnersService) {}

  /** A payout that is still outstanding is deleted, because no account remains to pay it to. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(PayoutEntity, { userId, status: Any(['due', 'missing']) });
    await manager.update(PayoutEntity, { userId }, { resolution: null });

    const partner = await this.partners.findPartner(manager, userId);
    if (partner) {
      await manager.update(PayoutEntity, { partnerId: partner.id }, { resolution: null });
    }
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const payouts = await manager.findBy(PayoutEntity, { userId });
    return { payouts: payouts.map(toPayout) };
  }
}
