import type { DeviceServices } from '../../src/services/device/device-services';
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

export const PREVIEW_DEVICE_SERVICES: DeviceServices = {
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
