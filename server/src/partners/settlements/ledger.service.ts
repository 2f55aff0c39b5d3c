import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, MoreThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';
import { SettlementEntity } from './settlement.entity.ts';

export type NewLedgerEntry = Pick<LedgerEntryEntity, 'requestId' | 'partnerId' | 'amountKrw'> &
  Partial<Pick<LedgerEntryEntity, 'isCarriedForward' | 'isCompensation' | 'encryptedPayee'>>;

@Injectable()
export class LedgerService {
  constructor(private readonly clock: Clock) {}

  /** Returns the id of the entry, which joins the partner's balance at the request's `settlementReadyAt`. */
  async addEntry(manager: EntityManager, entry: NewLedgerEntry): Promise<string> {
    const id = randomUUID();
    await manager.insert(LedgerEntryEntity, { ...entry, id, createdAt: this.clock.now() });
    return id;
  }

  /**
   * Offsets a deduction at the company's cost. Throws if a write-off since `deductedAt` may already
   * cover it. The caller holds `lockAccountChanges`.
   */
  async addCompensation(
    manager: EntityManager,
    entry: NewLedgerEntry,
    deductedAt: Date,
  ): Promise<void> {
    const writeOff = await manager.findOneBy(SettlementEntity, {
      partnerId: entry.partnerId,
      isWriteOff: true,
      status: 'transferred',
      createdAt: MoreThanOrEqual(deductedAt),
    });
    if (writeOff) {
      throw new ApiError('DEBT_WRITTEN_OFF', `write-off ${writeOff.id} must be reversed first`);
    }
    await this.addEntry(manager, { ...entry, isCompensation: true });
  }

  async sumCompensations(manager: EntityManager, requestId: string): Promise<number> {
    const where = { requestId, isCompensation: true };
    return (await manager.sum(LedgerEntryEntity, 'amountKrw', where)) ?? 0;
  }

  /** For requests whose retention period has ended and whose entries are all settled. */
  async deleteEntries(manager: EntityManager, requestIds: string[]): Promise<void> {
    await manager.delete(LedgerEntryEntity, { requestId: Any(requestIds) });
  }
}
