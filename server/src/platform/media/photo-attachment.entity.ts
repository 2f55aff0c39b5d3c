import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** Several records can use one photo, as when an unsold listing becomes a share post. */
@Entity('photo_attachments')
@Index('photo_attachments_by_photo', ['photoId'])
export class PhotoAttachmentEntity {
  @PrimaryColumn('uuid') recordId: string;
  @PrimaryColumn('uuid') @ForeignKey('photos', { onDelete: 'CASCADE' }) photoId: string;
}
