import type { FileSharing } from '../../src/services/device/file-sharing';

/** The browser downloads the file and keeps no copy. */
export const fileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: () => Promise.resolve(),
};
