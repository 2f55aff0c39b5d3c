import type { PermissionState } from '../../../src/services/device/photo-picker';

export function createFakePhotoPicker() {
  const permissions: { camera: PermissionState } = { camera: 'granted' };
  return {
    permissions,
    getCameraPermission: async () => permissions.camera,
    requestCameraPermission: async () => permissions.camera === 'granted',
    pickPhotos: jest.fn().mockResolvedValue(['file:///picked-photo.png']),
  };
}
