import type { PhotoEntity } from './photo.entity.ts';

export type PhotoRow = Pick<PhotoEntity, 'id' | 'width' | 'height'>;

/** Selects a `PhotoRow` within a list's own statement, or null for a missing or hidden photo. */
export function buildPhotoSql(photoIdSql: string): string {
  return `(SELECT json_build_object('id', photos.id, 'width', width, 'height', height)
    FROM photos WHERE photos.id = ${photoIdSql} AND NOT "isHidden")`;
}
