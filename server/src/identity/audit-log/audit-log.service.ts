import { randomUUID } from 'node:crypto';
import type {
  AuditAction,
  AuditDetails,
  AuditTargetType,
} from '@holgabun/contracts/identity/audit-log';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { AuditEntryEntity } from './audit-entry.entity.ts';

export interface OperatorAction {
  operatorId: string;
  action: AuditAction;
  targetType: AuditTargetType;
  targetId?: string;
  details?: AuditDetails;
}

@Injectable()
export class AuditLogService {
  constructor(private readonly clock: Clock) {}

  /** Call it in the transaction of the change, so that no change commits without its entry. */
  async recordAction(manager: EntityManager, action: OperatorAction): Promise<void> {
    await manager.insert(AuditEntryEntity, {
      ...action,
      id: randomUUID(),
      details: action.details ?? {},
      createdAt: this.clock.now(),
    });
  }
}
