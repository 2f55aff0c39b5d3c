import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('photos')
@Index('photos_by_owner', ['ownerId'])
@Index('photos_unattached', ['createdAt'], { where: 'NOT "isAttached"' })
export class PhotoEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') ownerId: string;
  @Column('integer') width: number;
  @Column('integer') height: number;
  /** Several records can use one photo, as when an unsold listing becomes a share post. */
  @Column('boolean') isAttached: boolean;
  @Column('timestamptz') createdAt: Date;
}
