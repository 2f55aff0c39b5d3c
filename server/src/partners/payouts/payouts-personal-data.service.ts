import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { PartnersService } from '../accounts/partners.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { PayoutPartiesService } from './payout-parties.service.ts';
import { PayoutEntity } from './payout.entity.ts';
import { toPayout } from './payout-responses.ts';

@Injectable()
export class PayoutsPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly parties: PayoutPartiesService,
    private readonly partners: PartnersService,
  ) {}

  /** The purge calls this again before it erases anything, which covers a later report. */
  closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    return this.parties.retainDetails(manager, userId);
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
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
