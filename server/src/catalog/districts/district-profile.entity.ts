import type { DistrictCalendar } from '@holgabun/contracts/districts/calendars';
import type { DistrictDetails, LocalOffice } from '@holgabun/contracts/districts/profiles';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Serializes every write to the table, because a district may have no row to lock. */
export const DISTRICT_PROFILES_LOCK_NAME = 'district_profiles';

@Entity('district_profiles')
export class DistrictProfileEntity {
  @PrimaryColumn('text') districtCode: string;
  @Column('text') departmentName: string;
  @Column('text') departmentPhone: string;
  @Column('text') websiteUrl: string;
  @Column('text') notice: string;
  @Column('text') putOutHours: string;
  @Column('boolean') isStickerSaleOpen: boolean;
  @Column('jsonb') localOffices: LocalOffice[];
  @Column('jsonb', { nullable: true }) calendar: DistrictCalendar | null;
  /** The fields that an operator changed. An import does not overwrite them. */
  @Column('text', { array: true }) editedFields: (keyof DistrictDetails)[];
}

/** Returns the profile of a district that has no row. */
export function createDefaultProfile(districtCode: string): DistrictProfileEntity {
  return {
    districtCode,
    departmentName: '',
    departmentPhone: '',
    websiteUrl: '',
    notice: '',
    putOutHours: '',
    isStickerSaleOpen: true,
    localOffices: [],
    calendar: null,
    editedFields: [],
  };
}
