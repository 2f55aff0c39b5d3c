import type { PersonalDataExport } from '@holgabun/contracts/aggregation/account-deletion';
import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { PERSONAL_DATA_PROVIDERS } from './personal-data-providers.ts';

@Injectable()
export class DataExportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly quotas: QuotasService,
    @Inject(PERSONAL_DATA_PROVIDERS) private readonly providers: PersonalDataProvider[],
  ) {}

  /** Every section is read from one snapshot of the database. */
  async exportPersonalData(userId: string): Promise<PersonalDataExport> {
    // The quota has its own transaction, because a snapshot would not see a concurrent count.
    await this.dataSource.transaction((manager) =>
      this.quotas.consumeQuota(manager, userId, 'data_export'),
    );
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const sections: PersonalDataExport['sections'] = {};
      for (const provider of this.providers) {
        Object.assign(sections, await provider.exportRecords(manager, userId));
      }
      return { exportedAt: this.clock.now().toISOString(), sections };
    });
  }
}
