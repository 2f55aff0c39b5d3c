import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Closes `month` and every earlier month to new entries. */
@Entity('statement_closings')
export class StatementClosingEntity {
  @PrimaryColumn('text') month: string;
  @Column('timestamptz') createdAt: Date;
}
