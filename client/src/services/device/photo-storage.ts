import { Directory, File, Paths } from 'expo-file-system';
import { resizePhoto } from '../photo-resizing';
import type { LocalPhoto } from './photo-picker';

export interface PhotoStorage {
  /** Resizes a picked photo and keeps it where the system does not delete it. */
  savePhoto(photo: LocalPhoto): Promise<LocalPhoto>;
  deletePhoto(uri: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
}

export const photoStorage: PhotoStorage = {
  async savePhoto(photo) {
    const { uri, width, height } = await resizePhoto(photo);
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    const file = new File(uri);
    await file.move(directory);
    return { uri: file.uri, width, height };
  },
  deletePhoto: (uri) => deleteIfPresent(new File(uri)),
  deleteAllPhotos: () => deleteIfPresent(getPhotoDirectory()),
};
