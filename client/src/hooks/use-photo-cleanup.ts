import { useEffect } from 'react';
import { useAccountStore } from '../context/auth-context';
import { useDeviceServices } from '../context/device-services-context';

/** At the start of a session, deletes the photo files of drafts that were replaced or discarded. */
export function usePhotoCleanup(): void {
  const store = useAccountStore();
  const { photoStorage } = useDeviceServices();
  useEffect(() => {
    const storedJson = JSON.stringify(store.getState());
    for (const key of photoStorage.listPhotoKeys()) {
      if (!storedJson.includes(key)) {
        photoStorage.deletePhoto(key);
      }
    }
  }, [photoStorage, store]);
}
