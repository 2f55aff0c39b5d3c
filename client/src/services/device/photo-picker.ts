import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { CAMERA_PERMISSION_DENIED_KEY } from '../../config/storage-keys';

/** `gallery` is the system's photo picker, which needs no permission. */
export type PhotoSource = 'camera' | 'gallery';
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PhotoPicker {
  getCameraPermission(): Promise<PermissionState>;
  /** Prompts if the system still allows it, and resolves to true when the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to the URIs of temporary files, or to an empty list when the user cancels. */
  pickPhotos(source: PhotoSource, limit: number): Promise<string[]>;
}

let isLaunchPending = false;

function launchPicker(source: PhotoSource, limit: number): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') {
    return ImagePicker.launchCameraAsync();
  }
  return ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
}

export const photoPicker: PhotoPicker = {
  async getCameraPermission() {
    const { status, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    if (status !== 'denied') {
      await AsyncStorage.removeItem(CAMERA_PERMISSION_DENIED_KEY);
      return status;
    }
    // Android reports a first denial and an expired one-time grant alike, with `canAskAgain`.
    const isDenied =
      !canAskAgain || (await AsyncStorage.getItem(CAMERA_PERMISSION_DENIED_KEY)) === 'true';
    return isDenied ? 'denied' : 'undetermined';
  },

  async requestCameraPermission() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    await AsyncStorage.setItem(CAMERA_PERMISSION_DENIED_KEY, String(!granted));
    return granted;
  },

  async pickPhotos(source, limit) {
    // If Android destroys the activity behind a picker, that launch never settles, and the library
    // reports every later one as cancelled until the process restarts.
    if (isLaunchPending) {
      throw new Error(`cannot open the ${source} while an earlier picker launch is pending`);
    }
    isLaunchPending = true;
    try {
      const { assets } = await launchPicker(source, limit);
      return (assets ?? []).slice(0, limit).map((asset) => asset.uri);
    } finally {
      isLaunchPending = false;
    }
  },
};
