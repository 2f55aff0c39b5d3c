import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';
import { PayeesService } from './payees.service.ts';
import { lockExpiredSettlementIds } from './settlement-queries.ts';
import { SettlementEntity } from './settlement.entity.ts';

/** A balance and the batches outlive the partner's account, with the payee encrypted. */
@Injectable()
export class SettlementsPersonalDataService implements OnModuleInit, PersonalDataProvider {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly partners: PartnersService,
    private readonly payees: PayeesService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_settlements',
      frequency: 'hourly',
      run: () => this.deleteExpiredSettlements(),
    });
  }

  /** The purge calls this again before it erases anything, which covers a later entry. */
  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const partner = await this.partners.findPartner(manager, userId);
    if (partner) {
      await this.payees.retainPayee(manager, partner);
    }
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const partner = await this.partners.findPartner(manager, userId);
    if (partner) {
      const settlements = await manager.findBy(SettlementEntity, { partnerId: partner.id });
      await this.statusHistory.eraseReasons(
        manager,
        settlements.map((settlement) => settlement.id),
      );
      await manager.update(SettlementEntity, { partnerId: partner.id }, { note: '' });
    }
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const partner = await this.partners.findPartner(manager, userId);
    const entries = partner
      ? await manager.findBy(LedgerEntryEntity, { partnerId: partner.id })
      : [];
    const settlements = partner
      ? await manager.findBy(SettlementEntity, { partnerId: partner.id })
      : [];
    return {
      carryOutEarnings: entries.map(({ encryptedPayee, ...entry }) => entry),
      settlements: settlements.map(
        ({ encryptedPayee, exportId, note, ...settlement }) => settlement,
      ),
    };
  }

  private deleteExpiredSettlements(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const ids = await lockExpiredSettlementIds(manager, this.clock.now(), batchSize);
      await this.statusHistory.deleteChanges(manager, ids);
      await manager.delete(SettlementEntity, { id: Any(ids) });
      return ids.length;
    });
  }
}
