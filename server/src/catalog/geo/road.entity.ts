import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A road that has imported buildings, at the point of its first building. */
@Entity('roads')
@Index('roads_by_initials', ['roadInitials', 'districtCode'])
export class RoadEntity {
  @PrimaryColumn('text', { collation: 'C' }) roadKey: string;
  @PrimaryColumn('text', { collation: 'C' }) districtCode: string;
  @PrimaryColumn('text', { collation: 'C' }) areaName: string;
  @Column('text') roadName: string;
  @Column({ type: 'text', collation: 'C' }) roadInitials: string;
  @Column('double precision') lat: number;
  @Column('double precision') lng: number;
}
