import type {
  AuditAction,
  AuditDetails,
  AuditTargetType,
} from '@holgabun/contracts/identity/audit-log';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('audit_entries')
@Index('audit_entries_newest', ['createdAt', 'id'])
@Index('audit_entries_by_operator', ['operatorId', 'createdAt', 'id'])
@Index('audit_entries_by_target_type', ['targetType', 'createdAt', 'id'])
export class AuditEntryEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('operators') operatorId: string;
  @Column('text') action: AuditAction;
  @Column('text') targetType: AuditTargetType;
  @Column('text', { nullable: true }) targetId: string | null;
  @Column('jsonb') details: AuditDetails;
  @Column('timestamptz') createdAt: Date;
}
