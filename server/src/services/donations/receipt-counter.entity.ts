import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Unlike a sequence, a counter rolls back with its transaction, so serial numbers have no gaps. */
@Entity('receipt_counters')
export class ReceiptCounterEntity {
  @PrimaryColumn('integer') year: number;
  @Column('integer') issuedCount: number;
}
