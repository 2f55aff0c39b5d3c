import { Check, Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('fee_items')
@Index('fee_items_by_district', ['districtCode'])
@Check('fee_items_fee_not_negative', '"feeKrw" >= 0')
export class FeeItemEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('text') districtCode: string;
  @Column('text') category: string;
  @Column('text') itemName: string;
  @Column('text') sizeLabel: string;
  @Column('integer') feeKrw: number;
  @Column('boolean', { default: false }) isSample: boolean;
  @Column('timestamptz') updatedAt: Date;
}
