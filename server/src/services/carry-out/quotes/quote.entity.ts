import type { TimeWindow } from '@holgabun/contracts/partners/time-windows';
import { Column, Entity, ForeignKey, Index, PrimaryColumn, Unique } from 'typeorm';

@Entity('quotes')
@Unique(['partnerId', 'requestId'])
@Index('quotes_by_price', ['requestId', 'priceKrw', 'createdAt', 'id'])
export class QuoteEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('carry_out_requests', { onDelete: 'CASCADE' }) requestId: string;
  @Column('uuid') @ForeignKey('partners') partnerId: string;
  @Column('integer') priceKrw: number;
  @Column('text') note: string;
  @Column('text', { nullable: true }) arrivalWindow: TimeWindow | null;
  /** The `revision` of the request at which the partner last saved the quote. */
  @Column('integer', { default: 0 }) requestRevision: number;
  @Column('uuid', { nullable: true }) threadId: string | null;
  @Column('timestamptz') createdAt: Date;
}
