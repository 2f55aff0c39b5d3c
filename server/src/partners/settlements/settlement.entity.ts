import {
  SETTLEMENT_STATUS_TRANSITIONS,
  type SettlementStatus,
} from '@holgabun/contracts/billing/settlements';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

/** A batch of one partner's ledger entries. `amountKrw` is their sum, and negative for a debt. */
@Entity('settlements')
@Index('settlements_newest', ['createdAt', 'id'])
@Index('settlements_by_status', ['status', 'createdAt', 'id'])
@Index('settlements_by_partner', ['partnerId', 'createdAt', 'id'])
export class SettlementEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('partners') partnerId: string;
  /** Shared by the batches of one transfer file. */
  @Column('uuid', { nullable: true }) exportId: string | null;
  @Column('text') status: SettlementStatus;
  @Column('boolean', { default: false }) isWriteOff: boolean;
  @Column('integer') jobCount: number;
  @Column('integer') refundKrw: number;
  @Column('integer') amountKrw: number;
  /** A `Payee` as JSON. A batch without one shows the partner's current details. */
  @Column('bytea', { nullable: true }) encryptedPayee: Buffer | null;
  @Column('text') note: string;
  @Column('timestamptz', { nullable: true }) transferredAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const SETTLEMENT_LIFECYCLE: Lifecycle<SettlementEntity> = {
  entity: SettlementEntity,
  transitions: SETTLEMENT_STATUS_TRANSITIONS,
};
