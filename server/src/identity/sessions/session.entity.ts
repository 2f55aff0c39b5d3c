import { Column, Entity, Index, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import type { UserEntity } from '../users/user.entity.ts';

@Entity('sessions')
@Index('sessions_by_user', ['userId'])
export class SessionEntity {
  @PrimaryColumn('text') tokenHash: string;
  @Column('uuid') userId: string;
  @ManyToOne('users', { nullable: false }) user: Relation<UserEntity>;
  @Column('timestamptz') expiresAt: Date;
}
