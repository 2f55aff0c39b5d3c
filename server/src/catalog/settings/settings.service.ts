import type {
  OperatorSettings,
  ServiceSettings,
  UpdateSettingsRequest,
} from '@holgabun/contracts/common/settings';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { assertExpectedFields } from '../../platform/database/stale-write.ts';
import { SETTINGS_ROW_ID, SettingsEntity } from './settings.entity.ts';

@Injectable()
export class SettingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
  ) {}

  async getSettings(manager: EntityManager): Promise<OperatorSettings> {
    const { clothesRatePerKg, charity } = await manager.findOneByOrFail(SettingsEntity, {
      id: SETTINGS_ROW_ID,
    });
    return { clothesRatePerKg, charity };
  }

  /** Returns the KRW per kg for new bookings. */
  async getClothesRate(manager: EntityManager): Promise<number> {
    const { clothesRatePerKg } = await this.getSettings(manager);
    return clothesRatePerKg;
  }

  async getServiceSettings(): Promise<ServiceSettings> {
    const { clothesRatePerKg, charity } = await this.getSettings(this.dataSource.manager);
    return { clothesRatePerKg, charityName: charity?.name ?? null };
  }

  updateSettings(
    operatorId: string,
    { expectedFields, ...changes }: UpdateSettingsRequest,
  ): Promise<OperatorSettings> {
    return this.dataSource.transaction(async (manager) => {
      const { id, ...storedSettings } = await manager.findOneOrFail(SettingsEntity, {
        where: { id: SETTINGS_ROW_ID },
        lock: { mode: 'for_no_key_update' },
      });
      assertExpectedFields(storedSettings, changes, expectedFields);
      await manager.save(SettingsEntity, { id, ...changes });
      const settings = await this.getSettings(manager);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'update',
        targetType: 'settings',
        details: {
          fields: Object.keys(changes).join(', '),
          clothesRatePerKg: settings.clothesRatePerKg,
        },
      });
      return settings;
    });
  }
}
