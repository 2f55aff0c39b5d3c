import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  getPermission(source: PhotoSource): Promise<PermissionState>;
  requestPermission(source: PhotoSource): Promise<PermissionState>;
  /** Resolves to an empty list when the user cancels. */
  pickPhotos(source: PhotoSource, limit: number): Promise<LocalPhoto[]>;
  /** Returns the photos of a picker that was open when Android killed the app. */
  getPendingPhotos(): Promise<LocalPhoto[]>;
}

function toLocalPhotos(result: ImagePicker.ImagePickerResult): LocalPhoto[] {
  return (result.assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

export const photoPicker: PhotoPicker = {
  async getPermission(source) {
    const permission =
      source === 'camera'
        ? await ImagePicker.getCameraPermissionsAsync()
        : await ImagePicker.getMediaLibraryPermissionsAsync();
    return permission.status;
  },

  async requestPermission(source) {
    const permission =
      source === 'camera'
        ? await ImagePicker.requestCameraPermissionsAsync()
        : await ImagePicker.requestMediaLibraryPermissionsAsync();
    return permission.status;
  },

  async pickPhotos(source, limit) {
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
          });
    return toLocalPhotos(result).slice(0, limit);
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toLocalPhotos(result) : [];
  },
};
