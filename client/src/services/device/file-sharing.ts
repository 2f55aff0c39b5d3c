import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharing {
  /** Opens the share sheet. The file stays in the cache, because the chosen app may read it later. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

function getSharedDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared-files');
  directory.create({ idempotent: true });
  return directory;
}

export const fileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  deleteSharedFiles: async () => getSharedDirectory().delete(),
};
