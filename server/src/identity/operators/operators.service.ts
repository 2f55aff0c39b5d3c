import type {
  CreateOperatorRequest,
  Operator,
  OperatorCredentials,
  UpdateOperatorRequest,
} from '@holgabun/contracts/identity/operators';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { isUniqueViolation } from '../../platform/database/sql.ts';
import { ApiError, FieldRuleError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { RequestRateLimiter } from '../../platform/http/request-rate-limiter.ts';
import { OperatorSessionsService } from './operator-sessions.service.ts';
import { OperatorEntity } from './operator.entity.ts';
import { hashPassword, isCorrectPassword, UNMATCHABLE_PASSWORD_HASH } from './passwords.ts';

const PASSWORD_ATTEMPTS_PER_MINUTE_PER_IP = 30;

function toOperator({ id, email, name, phone, isEnabled, createdAt }: OperatorEntity): Operator {
  return { id, email, name, phone, isEnabled, createdAt: createdAt.toISOString() };
}

@Injectable()
export class OperatorsService {
  private readonly passwordRateLimiter = new RequestRateLimiter(
    PASSWORD_ATTEMPTS_PER_MINUTE_PER_IP,
  );

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly sessions: OperatorSessionsService,
  ) {}

  async verifyCredentials({ email, password }: OperatorCredentials, ip: string): Promise<Operator> {
    await this.passwordRateLimiter.countRequest(ip);
    const operator = await this.dataSource.manager.findOneBy(OperatorEntity, {
      email,
      isEnabled: true,
    });
    const isCorrect = await isCorrectPassword(
      password,
      operator?.passwordHash ?? UNMATCHABLE_PASSWORD_HASH,
    );
    if (!operator || !isCorrect) {
      throw new ApiError('CREDENTIALS_INCORRECT', 'email or password is incorrect');
    }
    return toOperator(operator);
  }

  async getOperator(id: string): Promise<Operator> {
    return toOperator(await this.dataSource.manager.findOneByOrFail(OperatorEntity, { id }));
  }

  async listOperators(query: PageQuery): Promise<Page<Operator>> {
    const queryBuilder = this.dataSource.createQueryBuilder(OperatorEntity, 'operator');
    return mapPage(await findNewestFirstPage(queryBuilder, query), toOperator);
  }

  /** An operator created by the command is their own `creatorId`. */
  async createOperator(
    creatorId: string,
    id: string,
    request: CreateOperatorRequest,
  ): Promise<Operator> {
    const operator = await createIdempotentRecord(
      () => this.insertOperator(creatorId, id, request),
      () => this.dataSource.manager.findOneBy(OperatorEntity, { id }),
    );
    return toOperator(operator);
  }

  /** A new password, or disabling the account, ends its sessions. */
  async updateOperator(
    editorId: string,
    id: string,
    request: UpdateOperatorRequest,
  ): Promise<Operator> {
    const { password, ...fields } = request;
    if (id === editorId && fields.isEnabled === false) {
      throw new ApiError('CANNOT_DISABLE_SELF', 'an operator cannot disable their own account');
    }
    const passwordHash = password === undefined ? undefined : await hashPassword(password);

    return this.dataSource.transaction(async (manager) => {
      const operator = await lockRecord(manager, OperatorEntity, { id }, 'operator');
      await manager.save(manager.merge(OperatorEntity, operator, { ...fields, passwordHash }));
      if (passwordHash || !operator.isEnabled) {
        await this.sessions.deleteOperatorSessions(manager, id);
      }
      await this.auditLog.recordAction(manager, {
        operatorId: editorId,
        action: 'update',
        targetType: 'operator',
        targetId: id,
        details: { fields: Object.keys(request).join(', ') },
      });
      return toOperator(operator);
    });
  }

  private async insertOperator(
    creatorId: string,
    id: string,
    { password, ...fields }: CreateOperatorRequest,
  ): Promise<OperatorEntity> {
    const operator = {
      ...fields,
      id,
      passwordHash: await hashPassword(password),
      isEnabled: true,
      createdAt: this.clock.now(),
    };
    try {
      await this.dataSource.transaction(async (manager) => {
        await manager.insert(OperatorEntity, operator);
        await this.auditLog.recordAction(manager, {
          operatorId: creatorId,
          action: 'create',
          targetType: 'operator',
          targetId: id,
        });
      });
      return operator;
    } catch (error) {
      if (isUniqueViolation(error)) {
        throw new FieldRuleError(
          'email',
          'ALREADY_EXISTS',
          'an operator with this email already exists',
        );
      }
      throw error;
    }
  }
}
