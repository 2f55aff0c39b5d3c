import { randomUUID } from 'node:crypto';
import type { MessageParams } from '@holgabun/contracts/common/errors';
import { getSeoulDate, toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import {
  DAILY_SMS_LIMIT,
  isWithinQuietHours,
  JOB_DIGEST_SMS_LIMIT,
  type SmsStatus,
} from '@holgabun/contracts/messaging/sms';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager, MoreThanOrEqual } from 'typeorm';
import { z } from 'zod';
import { UsersService } from '../../identity/users/users.service.ts';
import { Clock } from '../../platform/clock.ts';
import { SmsSender } from '../../platform/providers/sms-sender.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { SmsMessageEntity } from './sms-message.entity.ts';
import { pickTemplateParams, renderSmsText } from './sms-rendering.ts';
import type { SmsType } from './sms-templates.ts';

export interface NewSmsMessage {
  userId: string;
  type: SmsType;
  params?: MessageParams;
}

const DELIVER_SMS_JOB = {
  name: 'deliver_sms',
  workerPool: 'sms',
  payloadSchema: z.object({ messageId: z.string() }),
} as const;

/** Version 1.0 queued the finished text. Its jobs can still be waiting after an upgrade. */
const VERSION_1_SMS_JOB = {
  name: 'send_sms',
  workerPool: 'sms',
  payloadSchema: z.object({ idempotencyKey: z.string(), userId: z.string(), text: z.string() }),
} as const;

/** Exempt from the daily limit, which an intruder could otherwise exhaust to suppress them. */
const SECURITY_WARNING_TYPES: SmsType[] = ['payout_account_changed', 'former_phone_notice'];

@Injectable()
export class SmsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly smsSender: SmsSender,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerQueuedJob(DELIVER_SMS_JOB, ({ messageId }) => this.deliverMessage(messageId));
    this.jobs.registerQueuedJob(VERSION_1_SMS_JOB, async ({ idempotencyKey, userId, text }) => {
      const { phone } = await this.users.getUser(this.dataSource.manager, userId);
      if (phone) {
        await this.smsSender.sendMessage({ idempotencyKey, phone, text });
      }
    });
  }

  /** Sends `messages` after the transaction commits. */
  async enqueueMessages(manager: EntityManager, messages: NewSmsMessage[]): Promise<void> {
    for (const { userId, type, params = {} } of messages) {
      const messageId = randomUUID();
      await manager.insert(SmsMessageEntity, {
        id: messageId,
        userId,
        type,
        params: pickTemplateParams(type, params),
        status: 'queued',
        createdAt: this.clock.now(),
      });
      await this.jobs.enqueueJob(manager, DELIVER_SMS_JOB, { messageId });
    }
  }

  private async deliverMessage(id: string): Promise<void> {
    const message = await this.dataSource
      .createQueryBuilder(SmsMessageEntity, 'message')
      .innerJoin('message.user', 'user')
      .addSelect(['user.phone', 'user.formerPhone', 'user.language'])
      .where({ id, status: 'queued' })
      .getOne();
    if (!message) {
      return;
    }
    const text = renderSmsText(message.type, message.params, message.user.language);
    const status = await this.sendIfAllowed(message, text);
    const sentAt = status === 'sent' ? this.clock.now() : null;
    await this.dataSource.manager.update(SmsMessageEntity, id, { text, status, sentAt });
  }

  /** Throws if the provider fails, so that the queue retries. */
  private async sendIfAllowed(message: SmsMessageEntity, text: string): Promise<SmsStatus> {
    const { id, type, user } = message;
    const phone = type === 'former_phone_notice' ? user.formerPhone : user.phone;
    if (!phone || (type === 'job_digest' && isWithinQuietHours(this.clock.now()))) {
      return 'dropped';
    }
    if (await this.isOverDailyLimit(message)) {
      return 'capped';
    }
    await this.smsSender.sendMessage({ idempotencyKey: id, phone, text });
    return 'sent';
  }

  /** Counts the day's earlier messages, queued ones included, so concurrent workers need no lock. */
  private async isOverDailyLimit({
    id,
    userId,
    type,
    createdAt,
  }: SmsMessageEntity): Promise<boolean> {
    if (SECURITY_WARNING_TYPES.includes(type)) {
      return false;
    }
    const earlierCount = await this.dataSource
      .createQueryBuilder(SmsMessageEntity, 'message')
      .where({
        userId,
        status: Any(['queued', 'sent']),
        createdAt: MoreThanOrEqual(toSeoulInstant(getSeoulDate(createdAt))),
      })
      .andWhere('(message.createdAt, message.id) < (:createdAt, :id)', { createdAt, id })
      .getCount();
    return earlierCount >= (type === 'job_digest' ? JOB_DIGEST_SMS_LIMIT : DAILY_SMS_LIMIT);
  }
}
