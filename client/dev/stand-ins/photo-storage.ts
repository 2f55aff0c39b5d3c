import type { PhotoStorage } from '../../src/services/device/photo-storage';
import { resizePhoto } from '../../src/services/photo-resizing';

const urisByKey = new Map<string, string>();

/** Photos are object URLs, which the browser releases when the page closes. */
export const photoStorage: PhotoStorage = {
  async savePhoto(key, pickedUri) {
    const uri = await resizePhoto(pickedUri);
    urisByKey.set(key, uri);
    return uri;
  },
  findPhotoUri: (key) => urisByKey.get(key),
  listPhotoKeys: () => [...urisByKey.keys()],
  deletePhoto: (key) => urisByKey.delete(key),
  deletePickedFile: (uri) => URL.revokeObjectURL(uri),
  deleteAllPhotos: async () => urisByKey.clear(),
};
