import type { LocalPhoto, PhotoPicker } from '../../src/services/device/photo-picker';
import { openFileDialog } from './file-dialog';

async function toLocalPhoto(file: File): Promise<LocalPhoto> {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height };
}

export const photoPicker: PhotoPicker = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  getPendingPhotos: async () => [],
  async pickPhotos(_source, limit) {
    const files = await openFileDialog({ accept: 'image/*', multiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map(toLocalPhoto));
  },
};
