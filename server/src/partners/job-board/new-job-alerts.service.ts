import { JOB_RECORD_TYPES } from '@holgabun/contracts/partners/job-board';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { getCoveringRegions, PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { queryRows } from '../../platform/database/sql.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';

const newJobSchema = z.object({
  kind: z.enum(PARTNER_KINDS),
  jobId: z.string(),
  /** The customer, who gets no alert even if they are a partner. */
  userId: z.string(),
  districtCode: z.string(),
});
export type NewJob = z.infer<typeof newJobSchema>;

const SEND_ALERTS_JOB = { name: 'send_new_job_alerts', payloadSchema: newJobSchema };

/** Notifies the covering partners from the queue, so that their number does not slow the request. */
@Injectable()
export class NewJobAlertsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerQueuedJob(SEND_ALERTS_JOB, (newJob) => this.sendAlerts(newJob));
  }

  enqueueAlerts(manager: EntityManager, newJob: NewJob): Promise<void> {
    return this.jobs.enqueueJob(manager, SEND_ALERTS_JOB, newJob);
  }

  /** A partner who already has the alert is skipped, so a repeated run adds nothing. */
  private async sendAlerts({ kind, jobId, userId, districtCode }: NewJob): Promise<void> {
    const { manager } = this.dataSource;
    const type: NotificationType = `${kind}_job_posted`;
    const recipients = await queryRows<{ userId: string }>(
      manager,
      `SELECT "userId" FROM partners
       WHERE status = 'approved' AND regions && $1 AND $2 = ANY(kinds) AND "userId" <> $3
       EXCEPT SELECT "userId" FROM notifications WHERE "recordId" = $4 AND type = $5`,
      [getCoveringRegions(districtCode), kind, userId, jobId, type],
    );
    await this.notifications.notifyUsers(
      manager,
      recipients.map((recipient) => ({
        ...recipient,
        type,
        recordType: JOB_RECORD_TYPES[kind],
        recordId: jobId,
      })),
    );
  }
}
