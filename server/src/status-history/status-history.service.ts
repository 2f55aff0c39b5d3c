import type { ActorType, StatusChange } from '@holgabun/contracts/status-history';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { prepareStatement, queryRows } from '../database/sql.ts';
import type { PersonalDataProvider } from '../personal-data/personal-data-provider.ts';
import { StatusChangeEntity } from './status-change.entity.ts';

export interface Actor {
  type: ActorType;
  /** The id of the user or the operator. */
  id: string | null;
}

export const SYSTEM_ACTOR: Actor = { type: 'system', id: null };

export interface NewStatusChange<Status extends string = string> {
  status: Status;
  actor: Actor;
  reason?: string;
  /** A job passes the deadline, so that the timeline does not show when the job happened to run. */
  occurredAt?: Date;
}

@Injectable()
export class StatusHistoryService implements PersonalDataProvider {
  constructor(private readonly clock: Clock) {}

  /** Adds the same timeline row to each of `recordIds`. */
  async recordChange(
    manager: EntityManager,
    recordIds: string[],
    change: NewStatusChange,
  ): Promise<void> {
    const { status, actor, reason, occurredAt = this.clock.now() } = change;
    await queryRows(
      manager,
      prepareStatement(`INSERT INTO status_changes ("recordId", status, "actorType", "actorId", reason, "createdAt")
       SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6`),
      [recordIds, status, actor.type, actor.id, reason, occurredAt],
    );
  }

  /** Adds a system row to each record at its own deadline, in one statement. */
  async recordDeadlines(
    manager: EntityManager,
    status: string,
    deadlines: { recordId: string; occurredAt: Date }[],
  ): Promise<void> {
    const recordIds = deadlines.map((deadline) => deadline.recordId);
    const instants = deadlines.map((deadline) => deadline.occurredAt);
    await queryRows(
      manager,
      `INSERT INTO status_changes ("recordId", status, "actorType", "createdAt")
       SELECT unnest($1::uuid[]), $2, 'system', unnest($3::timestamptz[])`,
      [recordIds, status, instants],
    );
  }

  async listChanges(manager: EntityManager, recordId: string): Promise<StatusChange[]> {
    const changes = await manager.find(StatusChangeEntity, {
      where: { recordId },
      order: { id: 'ASC' },
    });
    return changes.map(({ status, actorType, reason, createdAt }) => ({
      status,
      actorType,
      reason,
      createdAt: createdAt.toISOString(),
    }));
  }

  async deleteChanges(manager: EntityManager, recordIds: string[]): Promise<void> {
    await manager.delete(StatusChangeEntity, { recordId: Any(recordIds) });
  }

  /** For records that outlive a party's account, because anyone's reason can name that party. */
  async eraseReasons(manager: EntityManager, recordIds: string[]): Promise<void> {
    await manager.update(StatusChangeEntity, { recordId: Any(recordIds) }, { reason: null });
  }

  /** Removes what a user typed as a reason from the timelines that other people keep. */
  async purgeRecords(manager: EntityManager, actorId: string): Promise<void> {
    await manager.update(StatusChangeEntity, { actorId, reason: Not(IsNull()) }, { reason: null });
  }

  async exportRecords(manager: EntityManager, actorId: string): Promise<Record<string, unknown>> {
    const statusReasons = await manager.find(StatusChangeEntity, {
      select: { recordId: true, status: true, reason: true, createdAt: true },
      where: { actorId, reason: Not(IsNull()) },
    });
    return { statusReasons };
  }
}
