import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

@Entity('operator_sessions')
export class OperatorSessionEntity {
  @PrimaryColumn('text') tokenHash: string;
  @Column('uuid') @ForeignKey('operators') operatorId: string;
  @Column('timestamptz') expiresAt: Date;
}
