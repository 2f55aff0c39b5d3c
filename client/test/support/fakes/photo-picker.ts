import type { PermissionState, PhotoSource } from '../../../src/services/device/photo-picker';

export function createFakePhotoPicker() {
  const permissions: Record<PhotoSource, PermissionState> = {
    camera: 'granted',
    gallery: 'granted',
  };
  return {
    permissions,
    getPermission: async (source: PhotoSource) => permissions[source],
    requestPermission: async (source: PhotoSource) => permissions[source],
    pickPhotos: jest.fn().mockResolvedValue(['file:///picked-photo.png']),
    getPendingPhotos: jest.fn().mockResolvedValue([]),
  };
}
