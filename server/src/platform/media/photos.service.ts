import {
  type Photo,
  PHOTO_LONG_EDGE_PX,
  type UploadedPhoto,
} from '@holgabun/contracts/common/photos';
import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager, LessThan } from 'typeorm';
import { Clock } from '../clock.ts';
import { Config } from '../config/config.ts';
import { UrlSigner } from '../crypto/url-signer.service.ts';
import { processInBatches } from '../database/batches.ts';
import { streamRows } from '../database/row-stream.ts';
import { FieldRuleError, NotFoundError } from '../http/api-error.ts';
import { createIdempotentRecord } from '../http/idempotency.ts';
import { KeyedSemaphore } from '../keyed-semaphore.ts';
import { JobsService } from '../queue/jobs.service.ts';
import { QuotasService } from '../quotas/quotas.service.ts';
import { convertToJpeg } from './images.ts';
import { MediaStorage } from './media-storage.service.ts';
import type { PersonalDataProvider } from '../personal-data-provider.ts';
import { PhotoAttachmentEntity } from './photo-attachment.entity.ts';
import { PhotoEntity } from './photo.entity.ts';
import { getPhotoMediaKey, getPhotoPath, type PhotoVariant } from './photo-files.ts';
import type { PhotoRow } from './photo-sources.ts';

const THUMBNAIL_LONG_EDGE_PX = 400;
const UNATTACHED_PHOTO_LIFETIME_MS = 7 * DAY_MS;
// A URL stays the same for one period, so that the phone can cache the image, and is valid for one more.
const URL_PERIOD_MS = 7 * DAY_MS;

/** Returns the photos of one record, in its order, from the result of `findPhotosById`. */
export function selectPhotos(photosById: Map<string, Photo>, photoIds: string[]): Photo[] {
  return photoIds.flatMap((photoId) => photosById.get(photoId) ?? []);
}

@Injectable()
export class PhotosService implements OnModuleInit, PersonalDataProvider {
  // One conversion at a time for each account, so that one account cannot fill the shared queues.
  private readonly conversions = new KeyedSemaphore(1);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly jobs: JobsService,
    private readonly mediaStorage: MediaStorage,
    private readonly quotas: QuotasService,
    private readonly urlSigner: UrlSigner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_unattached_photos',
      frequency: 'hourly',
      run: () => this.deleteUnattachedPhotos(),
    });
  }

  async createPhoto(ownerId: string, id: string, bytes: Buffer): Promise<UploadedPhoto> {
    const photo = await createIdempotentRecord(
      () => this.conversions.runWithPermit(ownerId, () => this.storePhoto(ownerId, id, bytes)),
      () => this.dataSource.manager.findOneBy(PhotoEntity, { id }),
    );
    return { ...this.toPhoto(photo), ownerId, createdAt: photo.createdAt.toISOString() };
  }

  /** Adds the photos to `recordId`. Throws unless `ownerId` uploaded every one. */
  attachPhotos(
    manager: EntityManager,
    ownerId: string,
    photoIds: string[],
    recordId: string,
  ): Promise<void> {
    return this.attachRecordPhotos(manager, ownerId, [{ id: recordId, photoIds }]);
  }

  /** Like `attachPhotos`, for several records in the same two statements. */
  async attachRecordPhotos(
    manager: EntityManager,
    ownerId: string,
    records: { id: string; photoIds: string[] }[],
  ): Promise<void> {
    const attachments = records.flatMap((record) =>
      record.photoIds.map((photoId) => ({ photoId, recordId: record.id })),
    );
    const photoIds = attachments.map(({ photoId }) => photoId);
    if (photoIds.length === 0) {
      return;
    }
    const { affected } = await manager.update(
      PhotoEntity,
      { id: Any(photoIds), ownerId },
      { isAttached: true, isHidden: false },
    );
    if (affected !== new Set(photoIds).size) {
      throw new FieldRuleError(
        'photoIds',
        'PHOTO_UNAVAILABLE',
        'photoIds must name photos that this user uploaded',
      );
    }
    await manager
      .createQueryBuilder()
      .insert()
      .into(PhotoAttachmentEntity)
      .values(attachments)
      .orIgnore()
      .execute();
  }

  /**
   * Removes all photos from `recordIds`, and hides those that no other record uses. Their files stay
   * until the upload is 7 days old, because the draft of an expired order can send them again.
   */
  async detachPhotos(manager: EntityManager, recordIds: string[]): Promise<void> {
    const attachments = await manager.findBy(PhotoAttachmentEntity, { recordId: Any(recordIds) });
    if (attachments.length === 0) {
      return;
    }
    const photoIds = attachments.map(({ photoId }) => photoId);
    // The row locks serialize this with a concurrent `attachPhotos` of another record.
    await manager.find(PhotoEntity, {
      where: { id: Any(photoIds) },
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    await manager.delete(PhotoAttachmentEntity, { recordId: Any(recordIds) });
    const otherAttachments = await manager.findBy(PhotoAttachmentEntity, {
      photoId: Any(photoIds),
    });
    const attachedIds = new Set(otherAttachments.map(({ photoId }) => photoId));
    const unattachedIds = photoIds.filter((photoId) => !attachedIds.has(photoId));
    await manager.update(
      PhotoEntity,
      { id: Any(unattachedIds) },
      { isAttached: false, isHidden: true },
    );
  }

  /** Loads the photos of a whole page of records in one statement. */
  async findPhotosById(manager: EntityManager, photoIds: string[]): Promise<Map<string, Photo>> {
    const rows = await manager.findBy(PhotoEntity, { id: Any(photoIds), isHidden: false });
    return new Map(rows.map((row) => [row.id, this.toPhoto(row)]));
  }

  async findPhotos(manager: EntityManager, photoIds: string[]): Promise<Photo[]> {
    return photoIds.length === 0
      ? []
      : selectPhotos(await this.findPhotosById(manager, photoIds), photoIds);
  }

  async readPhotoFile(id: string, variant: PhotoVariant): Promise<Buffer> {
    const isServed = await this.dataSource.manager.existsBy(PhotoEntity, { id, isHidden: false });
    const bytes = isServed && (await this.mediaStorage.readFile(getPhotoMediaKey(id, variant)));
    if (!bytes) {
      throw new NotFoundError('photo', id);
    }
    return bytes;
  }

  async deletePhotos(manager: EntityManager, photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) {
      await this.mediaStorage.deleteFile(getPhotoMediaKey(photoId, 'full'));
      await this.mediaStorage.deleteFile(getPhotoMediaKey(photoId, 'thumbnail'));
    }
    await manager.delete(PhotoEntity, { id: Any(photoIds) });
  }

  async purgeRecords(manager: EntityManager, ownerId: string): Promise<void> {
    const photos = await manager.findBy(PhotoEntity, { ownerId });
    await this.deletePhotos(
      manager,
      photos.map((photo) => photo.id),
    );
  }

  async exportRecords(manager: EntityManager, ownerId: string): Promise<Record<string, unknown>> {
    const queryBuilder = manager
      .createQueryBuilder(PhotoEntity, 'photo')
      .where({ ownerId, isHidden: false });
    return {
      photos: streamRows(queryBuilder, 'createdAt', (photo) => ({
        id: photo.id,
        url: new URL(this.toPhoto(photo).url, this.config.publicUrl).href,
      })),
    };
  }

  private async storePhoto(ownerId: string, id: string, bytes: Buffer): Promise<PhotoEntity> {
    // Checked before the conversion too, so that a rejected upload is not decoded.
    await this.quotas.assertBelowDailyLimit(this.dataSource.manager, ownerId, 'photo');
    const image = await convertToJpeg(bytes, PHOTO_LONG_EDGE_PX);
    const thumbnail = await convertToJpeg(image.bytes, THUMBNAIL_LONG_EDGE_PX);
    const photo = {
      id,
      ownerId,
      width: image.width,
      height: image.height,
      isAttached: false,
      isHidden: false,
      createdAt: this.clock.now(),
    };
    // The row commits only after both files are written, and a repeated request overwrites neither.
    await this.dataSource.transaction(async (manager) => {
      await this.quotas.consumeQuota(manager, ownerId, 'photo');
      await manager.insert(PhotoEntity, photo);
      await this.mediaStorage.writeFile(getPhotoMediaKey(id, 'full'), image.bytes);
      await this.mediaStorage.writeFile(getPhotoMediaKey(id, 'thumbnail'), thumbnail.bytes);
    });
    return photo;
  }

  private deleteUnattachedPhotos(): Promise<void> {
    const createdAt = LessThan(addDuration(this.clock.now(), -UNATTACHED_PHOTO_LIFETIME_MS));
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const photos = await manager.find(PhotoEntity, {
        where: { isAttached: false, createdAt },
        take: batchSize,
        lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
      });
      await this.deletePhotos(
        manager,
        photos.map((photo) => photo.id),
      );
      return photos.length;
    });
  }

  toPhoto({ id, width, height }: PhotoRow): Photo {
    const periodIndex = Math.floor(this.clock.now().getTime() / URL_PERIOD_MS);
    const expiresAt = new Date((periodIndex + 2) * URL_PERIOD_MS);
    const url = this.urlSigner.signPath(getPhotoPath(id, 'full'), expiresAt);
    const thumbnailUrl = this.urlSigner.signPath(getPhotoPath(id, 'thumbnail'), expiresAt);
    return { id, url, thumbnailUrl, width, height };
  }
}
