import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { SmsSender } from '../../platform/providers/sms-sender.ts';

const SEND_SMS_JOB = {
  name: 'send_sms',
  workerPool: 'sms',
  payloadSchema: z.object({ idempotencyKey: z.string(), userId: z.string(), text: z.string() }),
} as const;

@Injectable()
export class SmsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobs: JobsService,
    private readonly smsSender: SmsSender,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerQueuedJob(SEND_SMS_JOB, async ({ idempotencyKey, userId, text }) => {
      const { phone } = await this.users.getUser(this.dataSource.manager, userId);
      // A purged account has no phone number.
      if (phone) {
        await this.smsSender.sendMessage({ idempotencyKey, phone, text });
      }
    });
  }

  /** Sends `text` after the transaction commits. The job stores `text`, so it holds no name or address. */
  async enqueueMessage(manager: EntityManager, userId: string, text: string): Promise<void> {
    await this.jobs.enqueueJob(manager, SEND_SMS_JOB, {
      idempotencyKey: randomUUID(),
      userId,
      text: `[홀가분] ${text}`,
    });
  }
}
