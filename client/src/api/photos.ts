import type { Photo } from '@holgabun/contracts/common/photos';
import type { DeviceServices } from '../services/device/device-services';
import type { LocalPhoto } from '../store/draft-photos';
import { useUploadProgress } from '../store/upload-progress';
import { ApiError } from './api-error';
import { postForm } from './client';

export const photoUploadKeys = {
  getDetailKey: (photoKey: string) => ['photo_upload', photoKey],
};

function rejectUnreadablePhoto(error: unknown): never {
  throw new ApiError({ code: 'PHOTO_UNREADABLE', message: String(error) });
}

/** Stores the photo on the phone and uploads it. A repeat returns the same photo. */
export async function uploadPhoto(
  { photoStorage, appendFilePart }: DeviceServices,
  { key, pickedUri }: LocalPhoto,
): Promise<Photo> {
  const uri =
    photoStorage.findPhotoUri(key) ??
    (await photoStorage.savePhoto(key, pickedUri).catch(rejectUnreadablePhoto));
  const formData = new FormData();
  await appendFilePart(formData, 'file', { uri, name: 'photo.jpg', mimeType: 'image/jpeg' });
  return postForm('/photos', formData, {
    headers: { 'Idempotency-Key': key },
    onUploadProgress: ({ progress = 0 }) => useUploadProgress.setState({ [key]: progress }),
  });
}
