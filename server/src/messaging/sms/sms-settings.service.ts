import {
  DEFAULT_SMS_SETTINGS,
  type SmsSettings,
  type UpdateSmsSettingsRequest,
} from '@holgabun/contracts/messaging/sms';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { SmsSettingsEntity } from './sms-settings.entity.ts';

function toSmsSettings(row: SmsSettingsEntity | null): SmsSettings {
  const { isUrgentSmsEnabled, isJobDigestEnabled } = row ?? DEFAULT_SMS_SETTINGS;
  return { isUrgentSmsEnabled, isJobDigestEnabled };
}

@Injectable()
export class SmsSettingsService implements PersonalDataProvider {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getSettings(userId: string): Promise<SmsSettings> {
    return toSmsSettings(await this.dataSource.manager.findOneBy(SmsSettingsEntity, { userId }));
  }

  updateSettings(userId: string, changes: UpdateSmsSettingsRequest): Promise<SmsSettings> {
    return this.dataSource.transaction(async (manager) => {
      await acquireAdvisoryLock(manager, `sms settings ${userId}`);
      const row = await manager.findOneBy(SmsSettingsEntity, { userId });
      const settings = { ...toSmsSettings(row), ...changes };
      // The first digest after an opt-in counts no earlier job.
      const digestStartsAt = row?.isJobDigestEnabled ? row.digestStartsAt : this.clock.now();
      await manager.upsert(SmsSettingsEntity, { ...settings, userId, digestStartsAt }, ['userId']);
      return settings;
    });
  }

  async setDigestStart(
    manager: EntityManager,
    userIds: string[],
    digestStartsAt: Date,
  ): Promise<void> {
    await manager.update(SmsSettingsEntity, { userId: Any(userIds) }, { digestStartsAt });
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(SmsSettingsEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    return { smsSettings: toSmsSettings(await manager.findOneBy(SmsSettingsEntity, { userId })) };
  }
}
