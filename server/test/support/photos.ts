import sharp from 'sharp';
import { getSuccessBody } from './api-client.ts';

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export async function uploadPhoto(user) {
  const bytes = await createImage().jpeg().toBuffer();
  return getSuccessBody(user.apiClient.uploadFile('/photos', bytes, 'photo.jpg'));
}
