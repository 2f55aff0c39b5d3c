import type { Remittance } from '@holgabun/contracts/billing/statements';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A bank transfer to a district, recorded against one statement. */
@Entity('remittances')
@Index('remittances_by_statement', ['month', 'districtCode'])
export class RemittanceEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('text') month: string;
  @Column('text') districtCode: string;
  @Column('integer') amountKrw: number;
  @Column('date') date: string;
  @Column('text') note: string;
  @Column('text', { nullable: true }) voidReason: string | null;
  @Column('timestamptz') createdAt: Date;
}

export function toRemittance({
  month,
  districtCode,
  createdAt,
  ...fields
}: RemittanceEntity): Remittance {
  return { ...fields, createdAt: createdAt.toISOString() };
}
