import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { PartnerDocumentEntity } from './partner-document.entity.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';
import { toPartner } from './partner-responses.ts';
import { PartnerStatusService } from './partner-status.service.ts';
import { PartnerEntity } from './partner.entity.ts';
import { ReviewEntity } from './review.entity.ts';

@Injectable()
export class PartnersPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly documents: PartnerDocumentsService,
    private readonly encryption: EncryptionService,
    private readonly partnerStatus: PartnerStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const isApproved = await manager.existsBy(PartnerEntity, { userId, status: 'approved' });
    return isApproved ? [{ recordType: 'partner', count: 1, refundKrw: 0 }] : [];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const partner = await this.partnerStatus.lockPartner(manager, { userId });
    if (!partner) {
      return;
    }
    await manager.update(PartnerEntity, partner.id, { isClosed: true, pendingChange: null });
    if (partner.status === 'approved' || partner.status === 'pending') {
      const status = partner.status === 'approved' ? 'suspended' : 'rejected';
      await this.partnerStatus.applyStatusChange(manager, partner, { status, actor: SYSTEM_ACTOR });
    }
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.update(ReviewEntity, { userId }, { text: '' });
    await this.documents.deleteDocuments(
      manager,
      await manager.findBy(PartnerDocumentEntity, { userId }),
    );
    const partner = await manager.findOneBy(PartnerEntity, { userId });
    if (!partner) {
      return;
    }
    await this.statusHistory.deleteChanges(manager, [partner.id]);
    await manager.update(PartnerEntity, partner.id, {
      businessName: '',
      businessNo: '',
      businessAddress: '',
      businessPhone: '',
      businessEmail: '',
      mailOrderNo: '',
      representativeName: '',
      encryptedBirthDate: null,
      introduction: '',
      regions: [],
      recordCheckDate: null,
      statusReason: null,
      changeRejectionReason: null,
    });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const partner = await manager.findOneBy(PartnerEntity, { userId });
    const birthDate = partner && this.encryption.decryptText(partner.encryptedBirthDate);
    return {
      partner: partner && { ...toPartner(partner), birthDate },
      reviews: await manager.findBy(ReviewEntity, { userId }),
    };
  }
}
