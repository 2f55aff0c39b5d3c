import type { PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('reviews')
@Index('reviews_by_partner', ['partnerId', 'createdAt', 'id'])
@Index('reviews_by_user', ['userId'])
export class ReviewEntity {
  @PrimaryColumn('uuid') id: string;
  /** The id of a carry-out request, a sale listing or a clothes pickup, according to `kind`. */
  @Column('uuid', { unique: true }) jobId: string;
  @Column('text') kind: PartnerKind;
  @Column('uuid') @ForeignKey('partners') partnerId: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('integer') rating: number;
  @Column('text') text: string;
  /** Set by an operator's removal. The row stays, so that the assignment gets no second review. */
  @Column('timestamptz', { nullable: true }) removedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}
