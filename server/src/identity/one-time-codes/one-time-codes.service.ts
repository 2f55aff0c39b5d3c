import { randomInt, randomUUID } from 'node:crypto';
import {
  type CodeDelivery,
  OTP_LENGTH,
  OTP_LIFETIME_MS,
  OTP_RESEND_INTERVAL_MS,
} from '@holgabun/contracts/identity/auth';
import { addDuration, DAY_MS, SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource, LessThan, MoreThan } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { Config } from '../../platform/config/config.ts';
import { isValidSignature, signMessage } from '../../platform/crypto/signatures.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import type { Language } from '../../platform/http/request-language.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { SmsSender } from '../../platform/providers/sms-sender.ts';
import { buildCodeText } from './code-texts.ts';
import { type CodePurpose, OneTimeCodeEntity } from './one-time-code.entity.ts';
import { PhoneLockoutEntity } from './phone-lockout.entity.ts';
import { lockPhone, recordFailedAttempt } from './phone-lockouts.ts';
import { assertSendLimits } from './send-limits.ts';

/** Anyone can request and guess these codes for any number. */
const ANONYMOUS_PURPOSES: CodePurpose[] = ['sign_in', 'account_deletion'];

interface CodeTarget {
  phone: string;
  purpose: CodePurpose;
}

@Injectable()
export class OneTimeCodesService implements OnModuleInit {
  private readonly logger = new Logger(OneTimeCodesService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly jobs: JobsService,
    private readonly smsSender: SmsSender,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_old_codes',
      frequency: 'hourly',
      run: () => this.deleteOldCodes(),
    });
  }

  async sendCode(
    { phone, purpose }: CodeTarget,
    ip: string,
    language: Language = 'ko',
  ): Promise<CodeDelivery> {
    const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
    const phoneHash = this.hashValue(phone);
    const newCode = this.dataSource.manager.create(OneTimeCodeEntity, {
      phoneHash,
      ipHash: this.hashValue(ip),
      purpose,
      codeHash: this.hashValue(`${phone} ${code}`),
      isUsable: true,
      createdAt: this.clock.now(),
    });
    await this.dataSource.transaction(async (manager) => {
      await lockPhone(manager, this.hashLockoutKey({ phone, purpose }), this.clock);
      await assertSendLimits(manager, newCode, this.config.requestLimits.codesPerHourPerIp);
      await manager.insert(OneTimeCodeEntity, newCode);
    });

    await this.deliverCode(newCode.id, phone, buildCodeText(purpose, code, language));
    return {
      expiresInSeconds: OTP_LIFETIME_MS / SECOND_MS,
      resendInSeconds: OTP_RESEND_INTERVAL_MS / SECOND_MS,
    };
  }

  /** Consumes the newest code, or throws. Call it outside a transaction, because it commits a failed attempt. */
  async verifyCode({ phone, purpose }: CodeTarget, code: string): Promise<void> {
    const phoneHash = this.hashValue(phone);
    const error = await this.dataSource.transaction(async (manager) => {
      const lockout = await lockPhone(manager, this.hashLockoutKey({ phone, purpose }), this.clock);
      const createdAt = MoreThan(addDuration(this.clock.now(), -OTP_LIFETIME_MS));
      const storedCode = await manager.findOne(OneTimeCodeEntity, {
        where: { phoneHash, purpose, isUsable: true, createdAt },
        order: { id: 'DESC' },
      });
      if (!storedCode) {
        return new ApiError('CODE_EXPIRED', 'code is expired or already used; request a new one');
      }
      if (!isValidSignature(this.config.signingSecret, `${phone} ${code}`, storedCode.codeHash)) {
        return recordFailedAttempt(manager, lockout, this.clock);
      }
      await manager.update(OneTimeCodeEntity, { phoneHash, purpose }, { isUsable: false });
      await manager.update(PhoneLockoutEntity, lockout.phoneHash, { failedAttemptCount: 0 });
      return null;
    });
    if (error) {
      throw error;
    }
  }

  /** Deletes a code that was not sent, so that it counts toward no limit and replaces no other. */
  private async deliverCode(codeId: number, phone: string, text: string): Promise<void> {
    try {
      await this.smsSender.sendMessage({ idempotencyKey: randomUUID(), phone, text });
    } catch (error) {
      this.logger.warn(`SMS provider failed: ${String(error)}`);
      await this.dataSource.manager.delete(OneTimeCodeEntity, codeId);
      throw new ApiError('SMS_UNAVAILABLE', 'the SMS provider did not accept the message');
    }
  }

  private async deleteOldCodes(): Promise<void> {
    const beforeLimitPeriod = LessThan(addDuration(this.clock.now(), -DAY_MS));
    await this.dataSource.manager.delete(OneTimeCodeEntity, { createdAt: beforeLimitPeriod });
    await this.dataSource.manager.delete(PhoneLockoutEntity, { updatedAt: beforeLimitPeriod });
  }

  /**
   * A purpose that needs a session or a password has its own lockout, which an anonymous caller
   * cannot trigger.
   */
  private hashLockoutKey({ phone, purpose }: CodeTarget): string {
    return this.hashValue(ANONYMOUS_PURPOSES.includes(purpose) ? phone : `${phone} ${purpose}`);
  }

  private hashValue(value: string): string {
    return signMessage(this.config.signingSecret, value);
  }
}
