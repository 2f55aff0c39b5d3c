import {
  EXTRA_CHARGE_STATUS_TRANSITIONS,
  type ExtraChargeStatus,
} from '@holgabun/contracts/carry-out/booking-changes';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../../platform/status-history/status-history.service.ts';

@Entity('extra_charges')
@Index('extra_charges_by_request', ['requestId'])
@Index('extra_charges_one_pending', ['requestId'], { unique: true, where: `status = 'pending'` })
export class ExtraChargeEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('carry_out_requests', { onDelete: 'CASCADE' }) requestId: string;
  @Column('integer') amountKrw: number;
  @Column('text') reason: string;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('text') status: ExtraChargeStatus;
  @Column('timestamptz') createdAt: Date;
}

export const EXTRA_CHARGE_LIFECYCLE: Lifecycle<ExtraChargeEntity> = {
  entity: ExtraChargeEntity,
  transitions: EXTRA_CHARGE_STATUS_TRANSITIONS,
};
