import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('addresses')
@Index('addresses_by_user', ['userId', 'createdAt', 'id'])
export class AddressEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('text') label: string;
  @Column('text') roadAddress: string;
  @Column('text') unitDetail: string;
  @Column('double precision') lat: number;
  @Column('double precision') lng: number;
  @Column('text') districtCode: string;
  @Column('text') districtName: string;
  @Column('text') neighborhood: string;
  @Column('boolean') isCapital: boolean;
  @Column('timestamptz') createdAt: Date;
}
