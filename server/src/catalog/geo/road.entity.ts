import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A road that has imported buildings, at the point of its first building. */
@Entity('roads')
@Index('roads_by_initials', ['roadInitials', 'districtCode'])
@Index('roads_by_english_name', ['englishKey', 'districtCode'])
export class RoadEntity {
  @PrimaryColumn('text', { collation: 'C' }) roadKey: string;
  @PrimaryColumn('text', { collation: 'C' }) districtCode: string;
  @PrimaryColumn('text', { collation: 'C' }) areaName: string;
  @Column('text') roadName: string;
  @Column({ type: 'text', collation: 'C' }) roadInitials: string;
  /** Null for a road that version 1.0 imported, until its district is imported again. */
  @Column({ type: 'text', collation: 'C', nullable: true }) englishKey: string | null;
  @Column('double precision') lat: number;
  @Column('double precision') lng: number;
}
