import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { permissionKeys } from '../api/permission-keys';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { useDeviceServices } from '../context/device-services-context';
import type { PermissionState } from '../services/device/photo-picker';

export interface CameraPermission {
  /** Undefined until the first read completes. */
  state: PermissionState | undefined;
  /** Resolves to true when the permission is granted. */
  requestAccess: () => Promise<boolean>;
  /** Like `requestAccess`, but opens Settings when an earlier denial still stands. */
  enableAccess: () => Promise<void>;
}

/** The state is read again when the app returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const { photoPicker } = useDeviceServices();
  const { data: state, refetch } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: permissionKeys.getDetailKey('camera'),
    queryFn: () => photoPicker.getCameraPermission(),
  });

  async function requestAccess(): Promise<boolean> {
    const isGranted = await photoPicker.requestCameraPermission();
    await refetch();
    return isGranted;
  }

  async function enableAccess(): Promise<void> {
    if (!(await requestAccess()) && state === 'denied') {
      await openSettings();
    }
  }

  return { state, requestAccess, enableAccess };
}
