import {
  DOCUMENT_RETENTION_MS,
  type PartnerDocumentType,
} from '@holgabun/contracts/partners/partner-rules';
import type { PartnerApplication, PartnerDocument } from '@holgabun/contracts/partners/partners';
import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  type FindOperator,
  IsNull,
  LessThanOrEqual,
  MoreThan,
  Or,
} from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { FieldRuleError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { KeyedSemaphore } from '../../platform/keyed-semaphore.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { type MediaKey, MediaStorage } from '../../platform/media/media-storage.service.ts';
import { type DocumentContent, readDocumentContent } from './document-content.ts';
import { PartnerEntity } from './partner.entity.ts';
import { PartnerDocumentEntity } from './partner-document.entity.ts';

const UNATTACHED_DOCUMENT_LIFETIME_MS = DAY_MS;

const DOCUMENT_FIELDS = [
  { field: 'idPhotoId', type: 'id_photo' },
  { field: 'recordConsentId', type: 'record_consent' },
] as const;

type DocumentIds = Pick<PartnerApplication, 'idPhotoId' | 'recordConsentId'>;

function getMediaKey(documentId: string): MediaKey {
  return { collection: 'partner-documents', fileName: `${documentId}.enc` };
}

function toDocument({ id, type, mediaType, createdAt }: PartnerDocumentEntity): PartnerDocument {
  return { id, type, mediaType, createdAt: createdAt.toISOString() };
}

/** Identity documents are stored encrypted and have no URL. Only an operator's audited request reads one. */
@Injectable()
export class PartnerDocumentsService implements OnModuleInit {
  private readonly conversions = new KeyedSemaphore(1);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly encryption: EncryptionService,
    private readonly jobs: JobsService,
    private readonly mediaStorage: MediaStorage,
    private readonly quotas: QuotasService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_partner_documents',
      frequency: 'hourly',
      run: () => this.deleteExpiredDocuments(),
    });
  }

  async createDocument(
    userId: string,
    id: string,
    type: PartnerDocumentType,
    uploadedBytes: Buffer,
  ): Promise<PartnerDocument> {
    const document = await createIdempotentRecord(
      () =>
        this.conversions.runWithPermit(userId, () =>
          this.storeDocument({ id, userId, type }, uploadedBytes),
        ),
      () => this.dataSource.manager.findOneBy(PartnerDocumentEntity, { id }),
    );
    return toDocument(document);
  }

  async assertDocumentsAvailable(
    manager: EntityManager,
    userId: string,
    documentIds: DocumentIds,
  ): Promise<void> {
    for (const { field, type } of DOCUMENT_FIELDS) {
      const where = { id: documentIds[field], userId, type, expiresAt: this.matchUnexpired() };
      if (!(await manager.existsBy(PartnerDocumentEntity, where))) {
        throw new FieldRuleError(
          field,
          'DOCUMENT_UNAVAILABLE',
          `${field} must name a ${type} document that this user uploaded`,
        );
      }
    }
  }

  /** The caller holds `lockAccountChanges`. The documents of an earlier application keep their deletion date. */
  async attachDocuments(
    manager: EntityManager,
    partner: PartnerEntity,
    documentIds: DocumentIds,
  ): Promise<void> {
    await this.assertDocumentsAvailable(manager, partner.userId, documentIds);
    await manager.update(PartnerDocumentEntity, { partnerId: partner.id }, { partnerId: null });
    await manager.update(
      PartnerDocumentEntity,
      [documentIds.idPhotoId, documentIds.recordConsentId],
      { partnerId: partner.id, expiresAt: null },
    );
  }

  async scheduleDeletion(manager: EntityManager, partnerId: string): Promise<void> {
    const expiresAt = addDuration(this.clock.now(), DOCUMENT_RETENTION_MS);
    await manager.update(PartnerDocumentEntity, { partnerId }, { expiresAt });
  }

  async listDocuments(manager: EntityManager, partnerId: string): Promise<PartnerDocument[]> {
    const documents = await manager.find(PartnerDocumentEntity, {
      where: { partnerId, expiresAt: this.matchUnexpired() },
      order: { type: 'ASC' },
    });
    return documents.map(toDocument);
  }

  async readDocument(operatorId: string, partnerId: string, id: string): Promise<DocumentContent> {
    const { manager } = this.dataSource;
    const document = await manager.findOneBy(PartnerDocumentEntity, {
      id,
      partnerId,
      expiresAt: this.matchUnexpired(),
    });
    const encryptedBytes = document && (await this.mediaStorage.readFile(getMediaKey(id)));
    if (!document || !encryptedBytes) {
      throw new NotFoundError('document', id);
    }
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'view',
      targetType: 'partner_document',
      targetId: id,
      details: { partnerId, type: document.type },
    });
    return { mediaType: document.mediaType, bytes: this.encryption.decrypt(encryptedBytes) };
  }

  /** The birth date is kept only for comparison with the documents, so it goes with them. */
  async deleteDocuments(manager: EntityManager, documents: PartnerDocumentEntity[]): Promise<void> {
    for (const { id, partnerId } of documents) {
      if (partnerId) {
        await manager.update(PartnerEntity, partnerId, { encryptedBirthDate: null });
      }
      await manager.delete(PartnerDocumentEntity, id);
      await this.mediaStorage.deleteFile(getMediaKey(id));
    }
  }

  /** A document counts toward the daily limit of photos. */
  private async storeDocument(
    fields: Pick<PartnerDocumentEntity, 'id' | 'userId' | 'type'>,
    uploadedBytes: Buffer,
  ): Promise<PartnerDocumentEntity> {
    await this.quotas.assertBelowDailyLimit(this.dataSource.manager, fields.userId, 'photo');
    const { mediaType, bytes } = await readDocumentContent(uploadedBytes);
    const createdAt = this.clock.now();
    const expiresAt = addDuration(createdAt, UNATTACHED_DOCUMENT_LIFETIME_MS);
    const document = { ...fields, partnerId: null, mediaType, expiresAt, createdAt };
    return this.dataSource.transaction(async (manager) => {
      await this.quotas.consumeQuota(manager, fields.userId, 'photo');
      await manager.insert(PartnerDocumentEntity, document);
      await this.mediaStorage.writeFile(getMediaKey(document.id), this.encryption.encrypt(bytes));
      return document;
    });
  }

  private deleteExpiredDocuments(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      await lockAccountChanges(manager);
      const documents = await manager.find(PartnerDocumentEntity, {
        where: { expiresAt: LessThanOrEqual(this.clock.now()) },
        take: batchSize,
        lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
      });
      await this.deleteDocuments(manager, documents);
      return documents.length;
    });
  }

  private matchUnexpired(): FindOperator<Date> {
    return Or(IsNull(), MoreThan(this.clock.now()));
  }
}
