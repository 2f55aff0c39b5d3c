import {
  MAX_PHOTO_BYTES,
  type UploadedPhoto,
  uploadedPhotoSchema,
} from '@holgabun/contracts/common/photos';
import { Controller, Get, Param, Post, Query, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  type SignedUrlQuery,
  signedUrlQuerySchema,
  UrlSigner,
} from '../crypto/url-signer.service.ts';
import { NewRecordId } from '../http/idempotency.ts';
import { AcceptsFile, Access, IdParam, Operation, UserId } from '../http/route-decorators.ts';
import { readUploadedFile } from '../http/uploaded-file.ts';
import { Idempotent } from '../idempotency/idempotent.decorator.ts';
import { getPhotoPath, type PhotoVariant, photoVariantSchema } from './photo-files.ts';
import { PhotosService } from './photos.service.ts';

@Controller('photos')
export class PhotosController {
  constructor(
    private readonly photos: PhotosService,
    private readonly urlSigner: UrlSigner,
  ) {}

  @Post()
  @Idempotent()
  @AcceptsFile()
  @Operation('Upload a photo', uploadedPhotoSchema)
  async uploadPhoto(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Req() request: FastifyRequest,
  ): Promise<UploadedPhoto> {
    const bytes = await readUploadedFile(request, MAX_PHOTO_BYTES);
    return this.photos.createPhoto(userId, id, bytes);
  }

  @Get(':id/:variant')
  @Access('public')
  @Operation('Download a photo', 'image/jpeg')
  async downloadPhoto(
    @IdParam() id: string,
    @Param('variant', { schema: photoVariantSchema }) variant: PhotoVariant,
    @Query({ schema: signedUrlQuerySchema }) query: SignedUrlQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    this.urlSigner.verifyPath(getPhotoPath(id, variant), query);
    const bytes = await this.photos.readPhotoFile(id, variant);
    reply.type('image/jpeg').header('cache-control', 'private, max-age=604800, immutable');
    return bytes;
  }
}
