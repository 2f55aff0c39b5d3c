import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { useAccountStore } from '../context/auth-context';
import { useDeviceServices } from '../context/device-services-context';
import { i18n } from '../localization/i18n';
import type { DeviceServices } from '../services/device/device-services';
import type { PhotoSource } from '../services/device/photo-picker';
import { showErrorToast } from '../services/feedback';
import { type AccountStore, readStoredValue, writeStoredValue } from '../store/account-store';
import { createLocalPhoto, type LocalPhoto, localPhotoSchema } from '../store/draft-photos';
import { useStoredValue } from './use-stored-value';

const ACTIVE_PICKER_KEY = 'active-photo-picker';

/** The field that opened the camera or the gallery, during which Android may kill the app. */
const activePickerSchema = z.object({
  pathname: z.string(),
  fieldName: z.string(),
  recoveredPhotos: z.array(localPhotoSchema).optional(),
});

function reportPickerFailure(): string[] {
  showErrorToast(i18n.t('photos.pickFailed'));
  return [];
}

/** `usePathname` follows the topmost screen, so only its first value is the caller's screen. */
function useScreenPathname(): string {
  const [pathname] = useState(usePathname());
  return pathname;
}

/** Returns the picker of this screen whose photos a restart recovered, until its field takes them. */
export function useRecoveredPicker(): z.infer<typeof activePickerSchema> | undefined {
  const pathname = useScreenPathname();
  const [activePicker] = useStoredValue(ACTIVE_PICKER_KEY, activePickerSchema);
  return activePicker?.recoveredPhotos && activePicker.pathname === pathname
    ? activePicker
    : undefined;
}

/** Returns a function that opens a picker. `onPicked` also gets the photos that a restart recovered. */
export function usePhotoPicking(
  fieldName: string,
  onPicked: (photos: LocalPhoto[]) => void,
): (source: PhotoSource, limit: number) => Promise<void> {
  const { photoPicker } = useDeviceServices();
  const pathname = useScreenPathname();
  const [, setActivePicker] = useStoredValue(ACTIVE_PICKER_KEY, activePickerSchema);
  const recoveredPicker = useRecoveredPicker();
  const recoveredPhotos =
    recoveredPicker?.fieldName === fieldName ? recoveredPicker.recoveredPhotos : undefined;

  function finishPicking(photos: LocalPhoto[]): void {
    onPicked(photos);
    setActivePicker(undefined);
  }

  const onRecovered = useEffectEvent(finishPicking);
  useEffect(() => {
    if (recoveredPhotos) {
      onRecovered(recoveredPhotos);
    }
  }, [recoveredPhotos]);

  return async (source, limit) => {
    setActivePicker({ pathname, fieldName });
    const pickedUris = await photoPicker.pickPhotos(source, limit).catch(reportPickerFailure);
    finishPicking(pickedUris.map(createLocalPhoto));
  };
}

async function recoverPickedPhotos(
  store: AccountStore,
  { photoPicker }: DeviceServices,
): Promise<void> {
  const activePicker = readStoredValue(store, ACTIVE_PICKER_KEY, activePickerSchema);
  if (!activePicker || activePicker.recoveredPhotos) {
    return;
  }
  const pickedUris = await photoPicker.getPendingPhotos().catch(reportPickerFailure);
  if (pickedUris.length === 0) {
    writeStoredValue(store, ACTIVE_PICKER_KEY, undefined);
    return;
  }
  const recoveredPhotos = pickedUris.map(createLocalPhoto);
  writeStoredValue(store, ACTIVE_PICKER_KEY, { ...activePicker, recoveredPhotos });
  router.navigate(activePicker.pathname);
}

/** A replaced draft or an abandoned form leaves files that no stored value names. */
function deleteUnreferencedPhotos(store: AccountStore, { photoStorage }: DeviceServices): void {
  const storedJson = JSON.stringify(store.getState());
  for (const key of photoStorage.listPhotoKeys()) {
    if (!storedJson.includes(key)) {
      photoStorage.deletePhoto(key);
    }
  }
}

/** At the start of a session, reopens the form whose picker was open when Android killed the app. */
export function useDraftPhotoRecovery(): void {
  const store = useAccountStore();
  const deviceServices = useDeviceServices();
  useEffect(() => {
    deleteUnreferencedPhotos(store, deviceServices);
    void recoverPickedPhotos(store, deviceServices);
  }, [deviceServices, store]);
}
