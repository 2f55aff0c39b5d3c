import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('sessions')
@Index('sessions_by_user', ['userId'])
export class SessionEntity {
  @PrimaryColumn('text') tokenHash: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('timestamptz') expiresAt: Date;
}
