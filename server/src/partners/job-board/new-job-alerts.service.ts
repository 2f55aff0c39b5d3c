import { messageParamsSchema } from '@holgabun/contracts/common/errors';
import { JOB_RECORD_TYPES } from '@holgabun/contracts/partners/job-board';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { listAlertRecipients } from './alert-recipient-queries.ts';

const newJobSchema = z.object({
  kind: z.enum(PARTNER_KINDS),
  jobId: z.string(),
  /** The customer, who gets no alert even if they are a partner. */
  userId: z.string(),
  districtCode: z.string(),
  /** The `title`, `neighborhood` and `date` of the inbox entry. */
  params: messageParamsSchema.optional(),
  /** The partner who released the record. */
  excludedPartnerId: z.string().optional(),
});
export type NewJob = z.infer<typeof newJobSchema>;

const payloadSchema = newJobSchema.omit({ params: true }).extend({
  /** A title and a neighbourhood are personal data. */
  encryptedParams: z.base64().optional(),
  postedAt: z.string().optional(),
});
type AlertPayload = z.infer<typeof payloadSchema>;

const SEND_ALERTS_JOB = { name: 'send_new_job_alerts', payloadSchema };

/** Notifies the covering partners from the queue, so that their number does not slow the request. */
@Injectable()
export class NewJobAlertsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly encryption: EncryptionService,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerQueuedJob(SEND_ALERTS_JOB, (payload) => this.sendAlerts(payload));
  }

  /** Each call alerts the partners again, as a record that returns to the board requires. */
  enqueueAlerts(manager: EntityManager, { params = {}, ...newJob }: NewJob): Promise<void> {
    return this.jobs.enqueueJob(manager, SEND_ALERTS_JOB, {
      ...newJob,
      encryptedParams: this.encryption.encrypt(JSON.stringify(params)).toString('base64'),
      postedAt: this.clock.now().toISOString(),
    });
  }

  /** A partner who has an alert since `postedAt` is skipped, so a repeated run adds nothing. */
  private async sendAlerts(payload: AlertPayload): Promise<void> {
    const { kind, jobId, encryptedParams } = payload;
    const paramsJson =
      encryptedParams && this.encryption.decryptText(Buffer.from(encryptedParams, 'base64'));
    const params = messageParamsSchema.parse(JSON.parse(paramsJson ?? '{}'));
    const { manager } = this.dataSource;
    const type: NotificationType = `${kind}_job_posted`;
    const recipients = await listAlertRecipients(manager, { ...payload, type });
    await this.notifications.notifyUsers(
      manager,
      recipients.map((recipient) => ({
        ...recipient,
        type,
        recordType: JOB_RECORD_TYPES[kind],
        recordId: jobId,
        params,
      })),
    );
  }
}
