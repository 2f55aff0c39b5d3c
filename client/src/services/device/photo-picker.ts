import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PhotoPicker {
  getPermission(source: PhotoSource): Promise<PermissionState>;
  requestPermission(source: PhotoSource): Promise<PermissionState>;
  /** Resolves to the URIs of temporary files, or to an empty list when the user cancels. */
  pickPhotos(source: PhotoSource, limit: number): Promise<string[]>;
  /** Returns the photos of a picker that was open when Android killed the app. */
  getPendingPhotos(): Promise<string[]>;
}

function getAssetUris(result: ImagePicker.ImagePickerResult): string[] {
  return (result.assets ?? []).map((asset) => asset.uri);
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
            orderedSelection: true,
          });
    return getAssetUris(result).slice(0, limit);
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getAssetUris(result) : [];
  },
};
