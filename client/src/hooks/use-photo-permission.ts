import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { permissionKeys } from '../api/permission-keys';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { useDeviceServices } from '../context/device-services-context';
import type { PermissionState, PhotoSource } from '../services/device/photo-picker';

export interface PhotoPermission {
  /** Undefined until the first read completes. */
  state: PermissionState | undefined;
  /** Resolves to true when the permission is granted. */
  requestAccess: () => Promise<boolean>;
  /** Like `requestAccess`, but opens Settings when an earlier denial still stands. */
  enableAccess: () => Promise<void>;
}

/** The state is read again when the app returns from Settings. */
export function usePhotoPermission(source: PhotoSource): PhotoPermission {
  const { photoPicker } = useDeviceServices();
  const { data: state, refetch } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: permissionKeys.getDetailKey(source),
    queryFn: () => photoPicker.getPermission(source),
  });

  async function requestAccess(): Promise<boolean> {
    const newState = await photoPicker.requestPermission(source);
    await refetch();
    return newState === 'granted';
  }

  async function enableAccess(): Promise<void> {
    if (!(await requestAccess()) && state === 'denied') {
      await openSettings();
    }
  }

  return { state, requestAccess, enableAccess };
}
