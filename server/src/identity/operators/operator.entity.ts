import type { OperatorRole } from '@holgabun/contracts/identity/permissions';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('operators')
export class OperatorEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('text', { unique: true }) email: string;
  @Column('text') name: string;
  @Column('text') phone: string;
  @Column('text') passwordHash: string;
  @Column('text') role: OperatorRole;
  /** Empty unless the role is limited to districts. */
  @Column('text', { array: true }) districtCodes: string[];
  @Column('boolean') isEnabled: boolean;
  @Column('timestamptz') createdAt: Date;
}
