import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';

export type NewLedgerEntry = Pick<LedgerEntryEntity, 'requestId' | 'partnerId' | 'amountKrw'> &
  Partial<Pick<LedgerEntryEntity, 'isCarriedForward' | 'encryptedPayee'>>;

@Injectable()
export class LedgerService {
  constructor(private readonly clock: Clock) {}

  /** Returns the id of the entry, which joins the partner's balance at the request's `settlementReadyAt`. */
  async addEntry(manager: EntityManager, entry: NewLedgerEntry): Promise<string> {
    const id = randomUUID();
    await manager.insert(LedgerEntryEntity, { ...entry, id, createdAt: this.clock.now() });
    return id;
  }

  /** For requests whose retention period has ended and whose entries are all settled. */
  async deleteEntries(manager: EntityManager, requestIds: string[]): Promise<void> {
    await manager.delete(LedgerEntryEntity, { requestId: Any(requestIds) });
  }
}
