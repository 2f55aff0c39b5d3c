import { BackHandler } from 'react-native';
import type { Confirmation } from '../../src/services/device/confirm-dialog';
import { DatePicker } from '../../src/services/device/date-picker';
import type { DeviceServices } from '../../src/services/device/device-services';
import { readAssetText } from './fakes/asset-text';
import { createFakeDocumentPicker } from './fakes/document-picker';
import { appendFilePart } from './fakes/file-part';
import { createFakeFileSharing } from './fakes/file-sharing';
import { createFakePhotoPicker } from './fakes/photo-picker';
import { createFakePhotoStorage } from './fakes/photo-storage';
import { createFakeReminders } from './fakes/reminders';
import { createFakeSecureStore } from './fakes/secure-store';
import { WebView } from './fakes/web-view';

function createDeviceServices() {
  return {
    appendFilePart,
    confirmAction: jest.fn<Promise<boolean>, [Confirmation]>().mockResolvedValue(true),
    DatePicker,
    fileSharing: createFakeFileSharing(),
    photoPicker: createFakePhotoPicker(),
    photoStorage: createFakePhotoStorage(),
    pickDocument: createFakeDocumentPicker(),
    readAssetText,
    reminders: createFakeReminders(),
    secureStore: createFakeSecureStore(),
    shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
    WebView,
  } satisfies DeviceServices;
}

/** The device services of the current test. They outlive `restartApp`. */
export const device = createDeviceServices();

/** The listeners of Android's back button, oldest first. */
export const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

export function resetDevice() {
  Object.assign(device, createDeviceServices());
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
}
