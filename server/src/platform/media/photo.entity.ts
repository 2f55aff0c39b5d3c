import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('photos')
@Index('photos_by_owner', ['ownerId', 'createdAt', 'id'])
@Index('photos_unattached', ['createdAt'], { where: 'NOT "isAttached"' })
export class PhotoEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') ownerId: string;
  @Column('integer') width: number;
  @Column('integer') height: number;
  /** True while an attachment exists. The partial index on it finds the photos to delete. */
  @Column('boolean') isAttached: boolean;
  /** True once the last attachment is removed. The photo is then not served, but its owner can attach it again. */
  @Column('boolean', { default: false }) isHidden: boolean;
  @Column('timestamptz') createdAt: Date;
}
