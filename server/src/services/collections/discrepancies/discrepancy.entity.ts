import {
  DISCREPANCY_STATUS_TRANSITIONS,
  type DiscrepancyStatus,
  type RefundedItem,
} from '@holgabun/contracts/collections/discrepancies';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../../platform/status-history/status-history.service.ts';

@Entity('collection_discrepancies')
@Index('collection_discrepancies_by_order', ['orderId'])
@Index('collection_discrepancies_newest', ['createdAt', 'id'])
@Index('collection_discrepancies_by_status', ['status', 'createdAt', 'id'])
export class DiscrepancyEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('orders') orderId: string;
  @Column('text') reservationNo: string;
  @Column('text') districtCode: string;
  @Column('jsonb') items: RefundedItem[];
  @Column('integer') amountKrw: number;
  @Column('timestamptz') collectedAt: Date;
  @Column('text') status: DiscrepancyStatus;
  @Column('text', { nullable: true }) decisionReason: string | null;
  @Column('timestamptz', { nullable: true }) decidedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const DISCREPANCY_LIFECYCLE: Lifecycle<DiscrepancyEntity> = {
  entity: DiscrepancyEntity,
  transitions: DISCREPANCY_STATUS_TRANSITIONS,
};
