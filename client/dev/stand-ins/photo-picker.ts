import type { PhotoPicker } from '../../src/services/device/photo-picker';
import { openFileDialog } from './file-dialog';

export const photoPicker: PhotoPicker = {
  getCameraPermission: async () => 'granted',
  requestCameraPermission: async () => true,
  async pickPhotos(_source, limit) {
    const files = await openFileDialog({ accept: 'image/*', multiple: limit > 1 });
    return files.slice(0, limit).map((file) => URL.createObjectURL(file));
  },
};
