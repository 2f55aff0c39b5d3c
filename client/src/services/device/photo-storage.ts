import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { resizePhoto } from '../photo-resizing';

const FILE_EXTENSION = '.jpg';
// The pickers and the resizer write their results to these directories and never delete them.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];

/** Drafts hold keys and not URIs, because iOS moves the document directory on an app update. */
export interface PhotoStorage {
  /** Resizes a picked photo, keeps it where the system does not delete it, and returns its URI. */
  savePhoto(key: string, pickedUri: string): Promise<string>;
  findPhotoUri(key: string): string | undefined;
  listPhotoKeys(): string[];
  deletePhoto(key: string): void;
  /** Deletes the copy that a picker left in the app's cache. */
  deletePickedFile(uri: string): void;
  /** Deletes the photos of drafts, the pickers' copies and the cache of displayed photos. */
  deleteAllPhotos(): Promise<void>;
}

function getPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'draft-photos');
  directory.create({ idempotent: true });
  return directory;
}

function getPhotoFile(key: string): File {
  return new File(getPhotoDirectory(), `${key}${FILE_EXTENSION}`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const photoStorage: PhotoStorage = {
  async savePhoto(key, pickedUri) {
    const temporaryFile = new File(await resizePhoto(pickedUri));
    const file = getPhotoFile(key);
    await temporaryFile.move(file, { overwrite: true });
    return file.uri;
  },
  findPhotoUri(key) {
    const file = getPhotoFile(key);
    return file.exists ? file.uri : undefined;
  },
  listPhotoKeys() {
    const files = getPhotoDirectory().list();
    return files.map((file) => Paths.basename(file.name, FILE_EXTENSION));
  },
  deletePhoto: (key) => deleteIfPresent(getPhotoFile(key)),
  deletePickedFile: (uri) => deleteIfPresent(new File(uri)),
  async deleteAllPhotos() {
    getPhotoDirectory().delete();
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      deleteIfPresent(new Directory(Paths.cache, directoryName));
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
