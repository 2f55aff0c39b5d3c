import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { isWithinQuietHours, SMS_ESCALATION_DELAY_MS } from '@holgabun/contracts/messaging/sms';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { SmsSettingsService } from '../sms/sms-settings.service.ts';
import { SmsService } from '../sms/sms.service.ts';
import { claimDueEscalations, listDueDigests } from './notification-queries.ts';

/** Sends by SMS what stays unread in the inbox: urgent entries one by one, new jobs as a digest. */
@Injectable()
export class SmsEscalationScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly sms: SmsService,
    private readonly smsSettings: SmsSettingsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'escalate_unread_notifications',
      frequency: 'minutely',
      run: () => this.escalateUnreadNotifications(),
    });
    this.jobs.registerScheduledJob({
      name: 'enqueue_job_digests',
      frequency: 'minutely',
      run: () => this.enqueueJobDigests(),
    });
  }

  private escalateUnreadNotifications(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const rows = await claimDueEscalations(manager, this.clock.now(), batchSize);
      await this.sms.enqueueMessages(
        manager,
        rows.filter((row) => row.needsSms),
      );
      return rows.length;
    });
  }

  private async enqueueJobDigests(): Promise<void> {
    const now = this.clock.now();
    if (isWithinQuietHours(now)) {
      return;
    }
    const endsAt = addDuration(now, -SMS_ESCALATION_DELAY_MS);
    await this.dataSource.transaction(async (manager) => {
      await acquireAdvisoryLock(manager, 'job digests');
      const digests = await listDueDigests(manager, now, endsAt);
      const userIds = digests.map((digest) => digest.userId);
      await this.smsSettings.setDigestStart(manager, userIds, endsAt);
      await this.sms.enqueueMessages(
        manager,
        digests.map(({ userId, jobCount }) => ({
          userId,
          type: 'job_digest',
          params: { count: jobCount },
        })),
      );
    });
  }
}
