import type { PhotoStorage } from '../../src/services/device/photo-storage';
import { resizePhoto } from '../../src/services/photo-resizing';

/** Photos are object URLs, which the browser releases when the page closes. */
export const photoStorage: PhotoStorage = {
  savePhoto: resizePhoto,
  deletePhoto: async (uri) => URL.revokeObjectURL(uri),
  deleteAllPhotos: async () => undefined,
};
