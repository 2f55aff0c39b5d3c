import type { PhotoStorage } from '../../../src/services/device/photo-storage';

function getPhotoUri(key: string) {
  return `file:///draft-photos/${key}.jpg`;
}

export function createFakePhotoStorage(): PhotoStorage {
  const keys = new Set<string>();
  return {
    async savePhoto(key) {
      keys.add(key);
      return getPhotoUri(key);
    },
    findPhotoUri: (key) => (keys.has(key) ? getPhotoUri(key) : undefined),
    listPhotoKeys: () => [...keys],
    deletePhoto: (key) => void keys.delete(key),
    deletePickedFile: jest.fn(),
    deleteAllPhotos: async () => keys.clear(),
  };
}
