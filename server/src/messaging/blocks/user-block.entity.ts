import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('user_blocks')
@Index('user_blocks_by_blocked', ['blockedId'])
export class UserBlockEntity {
  @PrimaryColumn('uuid') @ForeignKey('users') blockerId: string;
  @PrimaryColumn('uuid') @ForeignKey('users') blockedId: string;
  /** The account that the blocker's list shows. In a copied block, it is the former account. */
  @Column('uuid') listedId: string;
  @Column('timestamptz') createdAt: Date;
}
