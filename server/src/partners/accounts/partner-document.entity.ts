import type { PartnerDocumentType } from '@holgabun/contracts/partners/partner-rules';
import type { PartnerDocument } from '@holgabun/contracts/partners/partners';
import { Column, Entity, ForeignKey, Index, PrimaryColumn, Unique } from 'typeorm';

@Entity('partner_documents')
@Unique(['partnerId', 'type'])
@Index('partner_documents_by_user', ['userId'])
@Index('partner_documents_by_expiry', ['expiresAt'])
export class PartnerDocumentEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  /** Set while the document belongs to the user's latest application. */
  @Column('uuid', { nullable: true }) @ForeignKey('partners') partnerId: string | null;
  @Column('text') type: PartnerDocumentType;
  @Column('text') mediaType: PartnerDocument['mediaType'];
  /** Null while the application awaits a decision. */
  @Column('timestamptz', { nullable: true }) expiresAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}
