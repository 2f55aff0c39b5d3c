import type { PersonalDataExport } from '@holgabun/contracts/aggregation/account-deletion';
import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { PERSONAL_DATA_PROVIDERS } from './personal-data-providers.ts';

@Injectable()
export class DataExportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @Inject(PERSONAL_DATA_PROVIDERS) private readonly providers: PersonalDataProvider[],
  ) {}

  /** Every section is read from one snapshot of the database. */
  exportPersonalData(userId: string): Promise<PersonalDataExport> {
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const sections: PersonalDataExport['sections'] = {};
      for (const provider of this.providers) {
        Object.assign(sections, await provider.exportRecords(manager, userId));
      }
      return { exportedAt: this.clock.now().toISOString(), sections };
    });
  }
}
