import type { StatementEntryType } from '@holgabun/contracts/billing/statements';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/**
 * One row of a district's statement. It is never updated or deleted, and it has no foreign key,
 * so it outlives the retention period of its payment and its order.
 */
@Entity('statement_entries')
// The last two columns let the totals read the index alone.
@Index('statement_entries_by_statement', [
  'month',
  'districtCode',
  'occurredAt',
  'id',
  'type',
  'amountKrw',
])
@Index('statement_entries_by_order', ['orderId'])
export class StatementEntryEntity {
  /** The id of the payment or the refund, so that each is listed once. */
  @PrimaryColumn('uuid') id: string;
  @Column('text') month: string;
  @Column('text') districtCode: string;
  @Column('uuid') orderId: string;
  @Column('text') reservationNo: string;
  @Column('text') type: StatementEntryType;
  @Column('integer') amountKrw: number;
  @Column('timestamptz') occurredAt: Date;
}
