import type { VisitOutcome } from '@holgabun/contracts/collections/visits';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { PreviousOrderState } from '../../orders/order-collection.service.ts';

/** The receipt of one set of results from a crew's phone. It makes a repeat harmless and an undo exact. */
@Entity('collection_visits')
@Index('collection_visits_by_order', ['orderId'])
export class VisitEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('orders') orderId: string;
  @Column('uuid') @ForeignKey('operators') operatorId: string;
  @Column('text') outcome: VisitOutcome;
  /** What an undo restores. Null when the visit changed no line. */
  @Column('jsonb', { nullable: true }) previousState: PreviousOrderState | null;
  /** The order's `revision` after the visit. */
  @Column('integer') orderRevision: number;
  @Column('boolean') isUndone: boolean;
  @Column('timestamptz') createdAt: Date;
}
