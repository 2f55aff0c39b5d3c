import type { LocalFile } from '../../src/services/device/file-part';
import { openFileDialog } from './file-dialog';

export async function pickDocument(): Promise<LocalFile | null> {
  const [file] = await openFileDialog({ accept: '.pdf,.jpg,.jpeg,.png', multiple: false });
  return file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null;
}
