import { readAssetText } from './asset-text';
import { confirmAction } from './confirm-dialog';
import { DatePicker } from './date-picker';
import { pickDocument } from './document-picker';
import { appendFilePart } from './file-part';
import { fileSharing } from './file-sharing';
import { photoPicker } from './photo-picker';
import { photoStorage } from './photo-storage';
import { reminders } from './reminders';
import { secureStore } from './secure-store';
import { shareText } from './share-sheet';
import { WebView } from './web-view';

/** Only the phone's entry point imports values from this directory. Other files import its types. */
export const NATIVE_DEVICE_SERVICES = {
  appendFilePart,
  confirmAction,
  DatePicker,
  fileSharing,
  photoPicker,
  photoStorage,
  pickDocument,
  readAssetText,
  reminders,
  secureStore,
  shareText,
  WebView,
};

export type DeviceServices = typeof NATIVE_DEVICE_SERVICES;
