import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  CONSTRUCTION_REPORT_STATUS_TRANSITIONS,
  type ConstructionReportStatus,
  type ConstructionWasteType,
  type TransportMethod,
} from '@holgabun/contracts/construction/construction-rules';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('construction_reports')
@Index('construction_reports_by_user', ['userId', 'createdAt', 'id'])
@Index('construction_reports_by_status', ['status', 'createdAt', 'id'])
@Index('construction_reports_by_creation', ['createdAt', 'id'])
@Index('construction_reports_by_district', ['districtCode', 'createdAt', 'id'])
export class ConstructionReportEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('text', { unique: true }) reportNo: string;
  @Column('jsonb') address: AddressSnapshot;
  @Column('text') districtCode: string;
  @Column('date') startDate: string;
  @Column('date') endDate: string;
  @Column('text', { array: true }) wasteTypes: ConstructionWasteType[];
  @Column('integer') weightKg: number;
  @Column('text') transportMethod: TransportMethod;
  @Column('text', { nullable: true }) vehicleNo: string | null;
  @Column('date', { nullable: true }) putOutDate: string | null;
  @Column('uuid', { array: true, default: '{}' }) photoIds: string[];
  @Column('text') status: ConstructionReportStatus;
  @Column('text', { nullable: true }) rejectionReason: string | null;
  @Column('timestamptz') createdAt: Date;
}

export const CONSTRUCTION_REPORT_LIFECYCLE: Lifecycle<ConstructionReportEntity> = {
  entity: ConstructionReportEntity,
  transitions: CONSTRUCTION_REPORT_STATUS_TRANSITIONS,
  events: { submitted: 'reopened' },
};
