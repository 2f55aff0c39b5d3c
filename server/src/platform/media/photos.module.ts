import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { QuotasModule } from '../quotas/quotas.module.ts';
import { PhotoAttachmentEntity } from './photo-attachment.entity.ts';
import { PhotoEntity } from './photo.entity.ts';
import { PhotosController } from './photos.controller.ts';
import { PhotosService } from './photos.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([PhotoAttachmentEntity, PhotoEntity]), QuotasModule],
  controllers: [PhotosController],
  providers: [PhotosService],
  exports: [PhotosService],
})
export class PhotosModule {}
