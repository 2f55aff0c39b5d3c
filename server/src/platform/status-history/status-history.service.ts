import type {
  ActorType,
  StatusChange,
  StatusTransitions,
} from '@holgabun/contracts/common/status-history';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { Clock } from '../clock.ts';
import { insertRows } from '../database/insert-rows.ts';
import type { PersonalDataProvider } from '../personal-data-provider.ts';
import { StatusChangeEntity } from './status-change.entity.ts';
import { assertTransition } from './transitions.ts';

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

interface StatusRecord {
  id: string;
  status: string;
}

/** An entity and the table of its allowed status changes. */
export interface Lifecycle<Entity extends StatusRecord> {
  entity: new () => Entity;
  transitions: StatusTransitions<Entity['status']>;
  /** The timeline row of a status whose own name would mislead, as on another record's timeline. */
  events?: Partial<Record<Entity['status'], string>>;
  /** For an entity that no listener follows, which saves their statements. */
  skipsListeners?: boolean;
}

export interface StatusUpdate<Entity extends StatusRecord> extends NewStatusChange<
  Entity['status']
> {
  /** Other columns that change together with the status. */
  fields?: Partial<Omit<Entity, 'id' | 'status'>>;
  /** Replaces `occurredAt` for a batch in which each record has its own deadline. */
  getOccurredAt?: (record: Entity) => Date;
}

/** Runs in the transaction that holds the locks of `recordIds`, so it must take no lock of its own. */
type ChangeListener = (
  manager: EntityManager,
  recordIds: string[],
  status: string,
) => Promise<void>;

@Injectable()
export class StatusHistoryService implements PersonalDataProvider {
  private readonly listeners: ChangeListener[] = [];

  constructor(private readonly clock: Clock) {}

  /** `listener` is called after each write of timeline rows. */
  addChangeListener(listener: ChangeListener): void {
    this.listeners.push(listener);
  }

  /**
   * Checks the transition table, then writes the status and a timeline row for each of `records`.
   * The caller holds their row locks. The given entities receive the new values.
   */
  async changeStatus<Entity extends StatusRecord>(
    manager: EntityManager,
    { entity, transitions, events, skipsListeners }: Lifecycle<Entity>,
    records: Entity[],
    { fields, getOccurredAt, ...change }: StatusUpdate<Entity>,
  ): Promise<void> {
    if (records.length === 0) {
      return;
    }
    for (const record of records) {
      assertTransition<Entity['status']>(transitions, record.status, change.status);
    }
    const recordIds = records.map((record) => record.id);
    const values = { ...fields, status: change.status };
    await manager.update<StatusRecord>(entity, { id: Any(recordIds) }, values);
    const status = events?.[change.status] ?? change.status;
    const rows = records.map((record) =>
      this.buildChange(record.id, {
        ...change,
        status,
        occurredAt: getOccurredAt?.(record) ?? change.occurredAt,
      }),
    );
    await insertRows(manager, StatusChangeEntity, rows);
    if (!skipsListeners) {
      await this.callListeners(manager, recordIds, status);
    }
    for (const record of records) {
      Object.assign(record, values);
    }
  }

  /** Adds a timeline row to each of `recordIds`, for an initial status or an event. */
  async recordChange(
    manager: EntityManager,
    recordIds: string[],
    change: NewStatusChange,
  ): Promise<void> {
    const rows = recordIds.map((recordId) => this.buildChange(recordId, change));
    await insertRows(manager, StatusChangeEntity, rows);
    await this.callListeners(manager, recordIds, change.status);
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

  /** Returns those of `recordIds` whose timeline has a row with `status`. */
  async findRecordIdsWithStatus(
    manager: EntityManager,
    recordIds: string[],
    status: string,
  ): Promise<Set<string>> {
    const changes = await manager.findBy(StatusChangeEntity, { recordId: Any(recordIds), status });
    return new Set(changes.map((change) => change.recordId));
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

  /** A service also calls it for a change that has no timeline row. */
  async callListeners(...parameters: Parameters<ChangeListener>): Promise<void> {
    for (const listener of this.listeners) {
      await listener(...parameters);
    }
  }

  private buildChange(recordId: string, change: NewStatusChange): Omit<StatusChangeEntity, 'id'> {
    return {
      recordId,
      status: change.status,
      actorType: change.actor.type,
      actorId: change.actor.id,
      reason: change.reason ?? null,
      createdAt: change.occurredAt ?? this.clock.now(),
    };
  }
}
