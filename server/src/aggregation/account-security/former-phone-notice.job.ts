import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { UsersService } from '../../identity/users/users.service.ts';
import { SmsSender } from '../../platform/providers/sms-sender.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';

const SEND_NOTICE_JOB = {
  name: 'send_former_phone_notice',
  workerPool: 'sms',
  payloadSchema: z.object({ idempotencyKey: z.string(), userId: z.string() }),
} as const;

const NOTICE_TEXTS = {
  ko: '[홀가분] 계정의 휴대폰 번호가 바뀌었어요. 직접 바꾸지 않았다면 고객센터에 알려 주세요.',
  en: "[Holgabun] Your account moved to another number. If it wasn't you, contact support.",
};

/** Announces a change of number to the old one, which no notification can reach. */
@Injectable()
export class FormerPhoneNoticeJob implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobs: JobsService,
    private readonly smsSender: SmsSender,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerQueuedJob(SEND_NOTICE_JOB, async ({ idempotencyKey, userId }) => {
      const user = await this.users.getUserEntity(this.dataSource.manager, userId);
      if (user.formerPhone) {
        const text = NOTICE_TEXTS[user.language];
        await this.smsSender.sendMessage({ idempotencyKey, phone: user.formerPhone, text });
      }
    });
  }

  async enqueueNotice(manager: EntityManager, userId: string): Promise<void> {
    await this.jobs.enqueueJob(manager, SEND_NOTICE_JOB, { idempotencyKey: randomUUID(), userId });
  }
}
