import { randomInt, randomUUID } from 'node:crypto';
import {
  type CodeDelivery,
  OTP_DAILY_LIMIT,
  OTP_LENGTH,
  OTP_LIFETIME_MS,
  OTP_LOCKOUT_DURATION_MS,
  OTP_MAX_FAILED_ATTEMPTS,
  OTP_RESEND_INTERVAL_MS,
} from '@holgabun/contracts/auth';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@holgabun/contracts/seoul-time';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere, LessThan, MoreThan } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { Config } from '../config/config.ts';
import { isValidSignature, signMessage } from '../crypto/signatures.ts';
import { acquireAdvisoryLock } from '../database/locks.ts';
import { queryRow } from '../database/sql.ts';
import { ApiError } from '../http/api-error.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { SmsSender } from '../sms/sms-sender.ts';
import { type CodePurpose, OneTimeCodeEntity } from './one-time-code.entity.ts';
import { PhoneLockoutEntity } from './phone-lockout.entity.ts';

const PURPOSE_LABELS: Record<CodePurpose, string> = {
  sign_in: '로그인',
  operator_sign_in: '운영자 로그인',
  partner_identity: '파트너 본인확인',
  account_deletion: '회원 탈퇴',
};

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

  async sendCode({ phone, purpose }: CodeTarget, ip: string): Promise<CodeDelivery> {
    const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
    const phoneHash = this.hashValue(phone);
    const ipHash = this.hashValue(ip);
    const codeHash = this.hashValue(`${phone} ${code}`);

    await this.dataSource.transaction(async (manager) => {
      await this.lockPhone(manager, phoneHash);
      await this.checkSendLimits(manager, phoneHash, ipHash);
      await manager.update(OneTimeCodeEntity, { phoneHash, purpose }, { isUsable: false });
      await manager.insert(OneTimeCodeEntity, {
        phoneHash,
        ipHash,
        purpose,
        codeHash,
        isUsable: true,
        createdAt: this.clock.now(),
      });
    });

    await this.deliverMessage(
      phone,
      `[홀가분] ${PURPOSE_LABELS[purpose]} 인증번호 ${code}. 다른 사람에게 알려 주지 마세요.`,
    );
    return {
      expiresInSeconds: OTP_LIFETIME_MS / SECOND_MS,
      resendInSeconds: OTP_RESEND_INTERVAL_MS / SECOND_MS,
    };
  }

  /** Uses the code up, or throws. Call it outside a transaction, because it commits a failed attempt. */
  async verifyCode({ phone, purpose }: CodeTarget, code: string): Promise<void> {
    const phoneHash = this.hashValue(phone);
    const error = await this.dataSource.transaction(async (manager) => {
      const lockout = await this.lockPhone(manager, phoneHash);
      const createdAt = MoreThan(addDuration(this.clock.now(), -OTP_LIFETIME_MS));
      const storedCode = await manager.findOneBy(OneTimeCodeEntity, {
        phoneHash,
        purpose,
        isUsable: true,
        createdAt,
      });
      if (!storedCode) {
        return new ApiError('CODE_EXPIRED', 'code is expired or already used; request a new one');
      }
      if (!isValidSignature(this.config.signingSecret, `${phone} ${code}`, storedCode.codeHash)) {
        return this.recordFailedAttempt(manager, lockout);
      }
      await manager.update(OneTimeCodeEntity, storedCode.id, { isUsable: false });
      await manager.update(PhoneLockoutEntity, phoneHash, { failedAttemptCount: 0 });
      return null;
    });
    if (error) {
      throw error;
    }
  }

  /** Locks the number's row, so that concurrent requests on any replica are counted one by one. */
  private async lockPhone(manager: EntityManager, phoneHash: string): Promise<PhoneLockoutEntity> {
    const now = this.clock.now();
    const lockout = await queryRow<PhoneLockoutEntity>(
      manager,
      `INSERT INTO phone_lockouts ("phoneHash", "failedAttemptCount", "updatedAt") VALUES ($1, 0, $2)
       ON CONFLICT ("phoneHash") DO UPDATE SET "updatedAt" = $2
       RETURNING *`,
      [phoneHash, now],
    );
    if (lockout.lockedUntil && lockout.lockedUntil > now) {
      throw this.createLockedError(lockout.lockedUntil);
    }
    return lockout;
  }

  private async checkSendLimits(
    manager: EntityManager,
    phoneHash: string,
    ipHash: string,
  ): Promise<void> {
    if ((await this.countRecentCodes(manager, { phoneHash }, DAY_MS)) >= OTP_DAILY_LIMIT) {
      throw new ApiError(
        'CODE_DAILY_LIMIT_REACHED',
        `the limit is ${OTP_DAILY_LIMIT} codes per day for a phone number`,
        { params: { limit: OTP_DAILY_LIMIT } },
      );
    }
    if ((await this.countRecentCodes(manager, { phoneHash }, OTP_RESEND_INTERVAL_MS)) > 0) {
      const limit = OTP_RESEND_INTERVAL_MS / SECOND_MS;
      throw new ApiError(
        'CODE_RESEND_TOO_SOON',
        `the limit is 1 code per ${limit} seconds for a phone number`,
        { params: { limit } },
      );
    }
    await acquireAdvisoryLock(manager, `one_time_codes ${ipHash}`);
    const { codesPerHourPerIp } = this.config.requestLimits;
    if ((await this.countRecentCodes(manager, { ipHash }, HOUR_MS)) >= codesPerHourPerIp) {
      throw new ApiError(
        'RATE_LIMITED',
        `the limit is ${codesPerHourPerIp} codes per hour for an IP address`,
      );
    }
  }

  private countRecentCodes(
    manager: EntityManager,
    where: FindOptionsWhere<OneTimeCodeEntity>,
    periodMs: number,
  ): Promise<number> {
    const createdAt = MoreThan(addDuration(this.clock.now(), -periodMs));
    return manager.countBy(OneTimeCodeEntity, { ...where, createdAt });
  }

  private async recordFailedAttempt(
    manager: EntityManager,
    lockout: PhoneLockoutEntity,
  ): Promise<ApiError> {
    const { phoneHash } = lockout;
    const failedAttemptCount = lockout.failedAttemptCount + 1;
    const remainingAttemptCount = OTP_MAX_FAILED_ATTEMPTS - failedAttemptCount;
    if (remainingAttemptCount > 0) {
      await manager.update(PhoneLockoutEntity, phoneHash, { failedAttemptCount });
      return new ApiError(
        'CODE_INCORRECT',
        `code is incorrect; ${remainingAttemptCount} attempts remain`,
        { params: { remainingAttemptCount } },
      );
    }
    const lockedUntil = addDuration(this.clock.now(), OTP_LOCKOUT_DURATION_MS);
    await manager.update(PhoneLockoutEntity, phoneHash, { failedAttemptCount: 0, lockedUntil });
    return this.createLockedError(lockedUntil);
  }

  private createLockedError(lockedUntil: Date): ApiError {
    const retryInMinutes = Math.ceil(
      (lockedUntil.getTime() - this.clock.now().getTime()) / MINUTE_MS,
    );
    const message = `phone is locked for ${retryInMinutes} more minutes after ${OTP_MAX_FAILED_ATTEMPTS} wrong codes`;
    return new ApiError('PHONE_LOCKED', message, { params: { retryInMinutes } });
  }

  private async deliverMessage(phone: string, text: string): Promise<void> {
    try {
      await this.smsSender.sendMessage({ idempotencyKey: randomUUID(), phone, text });
    } catch (error) {
      this.logger.warn(`SMS provider failed: ${String(error)}`);
      throw new ApiError('SMS_UNAVAILABLE', 'the SMS provider did not accept the message');
    }
  }

  private async deleteOldCodes(): Promise<void> {
    const beforeLimitPeriod = LessThan(addDuration(this.clock.now(), -DAY_MS));
    await this.dataSource.manager.delete(OneTimeCodeEntity, { createdAt: beforeLimitPeriod });
    await this.dataSource.manager.delete(PhoneLockoutEntity, { updatedAt: beforeLimitPeriod });
  }

  private hashValue(value: string): string {
    return signMessage(this.config.signingSecret, value);
  }
}
