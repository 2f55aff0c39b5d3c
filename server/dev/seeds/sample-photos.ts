import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { EntityManager } from 'typeorm';
import { v5 as createNameBasedUuid } from 'uuid';
import { PhotoEntity } from '../../src/platform/media/photo.entity.ts';
import { PhotosService } from '../../src/platform/media/photos.service.ts';
import type { SeedContext } from './seed-context.ts';

/** The files in `drawings/`. */
export type SampleDrawingName =
  | 'bags'
  | 'bed'
  | 'bicycle'
  | 'bookshelf'
  | 'boxes'
  | 'chair'
  | 'desk'
  | 'empty-room'
  | 'lamp'
  | 'paper-quote'
  | 'refrigerator'
  | 'scale'
  | 'sofa'
  | 'washer';

/** Returns the id of a photo of the drawing. Each owner uploads each drawing only once. */
export async function uploadSamplePhoto(
  { application }: SeedContext,
  ownerId: string,
  drawingName: SampleDrawingName,
): Promise<string> {
  const id = createNameBasedUuid(drawingName, ownerId);
  if (!(await application.get(EntityManager).existsBy(PhotoEntity, { id }))) {
    const drawingPath = fileURLToPath(new URL(`drawings/${drawingName}.svg`, import.meta.url));
    const bytes = await sharp(drawingPath).jpeg({ quality: 95 }).toBuffer();
    await application.get(PhotosService).createPhoto(ownerId, id, bytes);
  }
  return id;
}
