import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('user_blocks')
@Index('user_blocks_by_blocked', ['blockedId'])
export class UserBlockEntity {
  @PrimaryColumn('uuid') @ForeignKey('users') blockerId: string;
  @PrimaryColumn('uuid') @ForeignKey('users') blockedId: string;
  @Column('timestamptz') createdAt: Date;
}
