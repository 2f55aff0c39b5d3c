import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export function getApiPort(): number {
  return Number(process.env.PORT || 3000);
}

export function getMediaDirectory(): string {
  return path.resolve(REPOSITORY_DIRECTORY, process.env.MEDIA_DIRECTORY || '.data/media');
}
