import { randomUUID } from 'node:crypto';
import type { PhotoStorage } from '../../../src/services/device/photo-storage';

export function createFakePhotoStorage(): PhotoStorage {
  const keys = new Set<string>();
  return {
    async savePhoto() {
      const key = `${randomUUID()}.jpg`;
      keys.add(key);
      return key;
    },
    getPhotoUri: (key) => `file:///draft-photos/${key}`,
    listPhotoKeys: () => [...keys],
    deletePhoto: (key) => void keys.delete(key),
    deleteAllPhotos: async () => keys.clear(),
  };
}
