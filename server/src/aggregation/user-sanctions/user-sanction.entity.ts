import type { SanctionAction } from '@holgabun/contracts/identity/user-sanctions';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import type { OperatorEntity } from '../../identity/operators/operator.entity.ts';

@Entity('user_sanctions')
@Index('user_sanctions_by_user', ['userId', 'createdAt'])
export class UserSanctionEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') operatorId: string;
  @ManyToOne('operators', { nullable: false }) operator: Relation<OperatorEntity>;
  @Column('text') action: SanctionAction;
  @Column('text') reason: string;
  @Column('timestamptz') createdAt: Date;
}
