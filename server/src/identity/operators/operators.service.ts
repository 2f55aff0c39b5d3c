import type {
  CreateOperatorRequest,
  Operator,
  OperatorCredentials,
  UpdateOperatorRequest,
} from '@holgabun/contracts/identity/operators';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import {
  hasPermission,
  isDistrictRole,
  type OperatorRole,
} from '@holgabun/contracts/identity/permissions';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { assertExpectedFields } from '../../platform/database/stale-write.ts';
import { KeyedSemaphore } from '../../platform/keyed-semaphore.ts';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { acquireAdvisoryLock, lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { isUniqueViolation } from '../../platform/database/sql.ts';
import { ApiError, FieldRuleError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { RequestRateLimiter } from '../../platform/http/request-rate-limiter.ts';
import { OperatorSessionsService } from './operator-sessions.service.ts';
import { OperatorEntity } from './operator.entity.ts';
import { assertStrongPassword } from './password-strength.ts';
import { hashPassword, isCorrectPassword, UNMATCHABLE_PASSWORD_HASH } from './passwords.ts';

const PASSWORD_ATTEMPTS_PER_MINUTE = 30;

function toOperator({ passwordHash, createdAt, ...fields }: OperatorEntity): Operator {
  return { ...fields, createdAt: createdAt.toISOString() };
}

/** Returns the districts to store for `role`: at least one for a district role, and else none. */
function resolveDistrictCodes(role: OperatorRole, districtCodes: string[]): string[] {
  if (!isDistrictRole(role)) {
    return [];
  }
  if (districtCodes.length === 0) {
    throw new FieldRuleError('districtCodes', 'TOO_FEW', `role ${role} needs districtCodes`, 1);
  }
  return districtCodes;
}

/** An editor keeps their own access, so at least one enabled admin always remains. */
function assertOwnAccessKept(editor: OperatorEntity, request: UpdateOperatorRequest): void {
  if (request.isEnabled === false) {
    throw new ApiError('CANNOT_DISABLE_SELF', 'an operator cannot disable their own account');
  }
  if (request.role !== undefined && request.role !== editor.role) {
    throw new ApiError('CANNOT_CHANGE_OWN_ROLE', 'an operator cannot change their own role');
  }
}

/** Serializes account edits, and rejects an editor whom a concurrent edit disabled or demoted. */
async function lockEditor(manager: EntityManager, editorId: string): Promise<OperatorEntity> {
  await acquireAdvisoryLock(manager, 'operator_accounts');
  const editor = await manager.findOneByOrFail(OperatorEntity, { id: editorId });
  if (!editor.isEnabled || !hasPermission(editor.role, 'manage_operators')) {
    throw new ApiError('FORBIDDEN', `operator ${editorId} lost the permission manage_operators`);
  }
  return editor;
}

@Injectable()
export class OperatorsService {
  private readonly passwordRateLimiter = new RequestRateLimiter(PASSWORD_ATTEMPTS_PER_MINUTE);
  // A hash occupies one of the four threads that also read photos, so an IP address runs one at a time.
  private readonly passwordChecks = new KeyedSemaphore(1);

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
    const isCorrect = await this.passwordChecks.runWithPermit(ip, () =>
      isCorrectPassword(password, operator?.passwordHash ?? UNMATCHABLE_PASSWORD_HASH),
    );
    if (!operator || !isCorrect) {
      throw new ApiError('CREDENTIALS_INCORRECT', 'email or password is incorrect');
    }
    return toOperator(operator);
  }

  async getOperator(id: string): Promise<Operator> {
    const operator = await this.dataSource.manager.findOneBy(OperatorEntity, { id });
    if (!operator) {
      throw new NotFoundError('operator', id);
    }
    return toOperator(operator);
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
    const { editorPassword, expectedFields, ...changes } = request;
    const { password, ...fields } = changes;
    if (password !== undefined || fields.phone !== undefined) {
      await this.verifyEditorPassword(editorId, editorPassword);
    }
    const passwordHash = password === undefined ? undefined : await hashPassword(password);

    return this.dataSource.transaction(async (manager) => {
      const editor = await lockEditor(manager, editorId);
      if (id === editorId) {
        assertOwnAccessKept(editor, request);
      }
      const operator = await lockRecord(manager, OperatorEntity, { id }, 'operator');
      assertExpectedFields(toOperator(operator), fields, expectedFields);
      manager.merge(OperatorEntity, operator, { ...fields, passwordHash });
      operator.districtCodes = resolveDistrictCodes(operator.role, operator.districtCodes);
      if (password !== undefined) {
        await assertStrongPassword(password, [operator.email, operator.name, operator.phone]);
      }
      await manager.save(operator);
      if (passwordHash || !operator.isEnabled) {
        await this.sessions.deleteOperatorSessions(manager, id);
      }
      await this.auditLog.recordAction(manager, {
        operatorId: editorId,
        action: 'update',
        targetType: 'operator',
        targetId: id,
        details: { fields: Object.keys(changes).join(', ') },
      });
      return toOperator(operator);
    });
  }

  private async verifyEditorPassword(editorId: string, editorPassword = ''): Promise<void> {
    await this.passwordRateLimiter.countRequest(editorId);
    const editor = await this.dataSource.manager.findOneByOrFail(OperatorEntity, { id: editorId });
    if (!(await isCorrectPassword(editorPassword, editor.passwordHash))) {
      throw new FieldRuleError(
        'editorPassword',
        'EDITOR_PASSWORD_INCORRECT',
        'editorPassword must be the password of the signed-in operator',
      );
    }
  }

  private async insertOperator(
    creatorId: string,
    id: string,
    { password, ...fields }: CreateOperatorRequest,
  ): Promise<OperatorEntity> {
    await assertStrongPassword(password, [fields.email, fields.name, fields.phone]);
    const operator = {
      ...fields,
      id,
      districtCodes: resolveDistrictCodes(fields.role, fields.districtCodes),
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
