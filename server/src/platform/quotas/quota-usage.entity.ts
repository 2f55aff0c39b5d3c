import type { QuotaName } from '@holgabun/contracts/common/quotas';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** The records that a user created on `date`, their latest day of use. Deleted ones still count. */
@Entity('quota_usages')
export class QuotaUsageEntity {
  @PrimaryColumn('uuid') @ForeignKey('users') userId: string;
  @PrimaryColumn('text') quotaName: QuotaName;
  @Column('date') date: string;
  @Column('integer') recordCount: number;
}
