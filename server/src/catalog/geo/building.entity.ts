import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A building of the official road-address files. Each `*Key` holds the keystrokes of a name. */
@Entity('buildings')
@Index('buildings_by_name', ['nameKey', 'districtCode'], { where: `"nameKey" IS NOT NULL` })
@Index('buildings_by_name_suffix', { synchronize: false })
@Index('buildings_by_district_name', ['districtCode', 'nameKey'], {
  where: `"nameKey" IS NOT NULL`,
})
@Index('buildings_by_district_name_suffix', { synchronize: false })
export class BuildingEntity {
  // The C collation lets an index answer a prefix search, whatever the database's locale.
  @PrimaryColumn('text', { collation: 'C' }) roadKey: string;
  @PrimaryColumn('integer') mainNo: number;
  @PrimaryColumn('integer') subNo: number;
  @PrimaryColumn('boolean') isUnderground: boolean;
  @PrimaryColumn('text', { collation: 'C' }) districtCode: string;
  /** What an address has between its district and its road: a ward, an 읍 or 면, or both. */
  @PrimaryColumn('text', { collation: 'C' }) areaName: string;
  @Column('text') roadName: string;
  @Column('text') buildingName: string;
  @Column({ type: 'text', collation: 'C', nullable: true }) nameKey: string | null;
  @Column('double precision') lat: number;
  @Column('double precision') lng: number;
  /** The file has no coordinates in the district, so the point is that of the neighbourhood. */
  @Column('boolean') isApproximate: boolean;
}
