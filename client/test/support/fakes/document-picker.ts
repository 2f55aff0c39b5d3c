import type { LocalFile } from '../../../src/services/device/file-part';

export function createFakeDocumentPicker() {
  return jest.fn<Promise<LocalFile | null>, []>().mockResolvedValue({
    uri: 'file:///document.png',
    name: 'document.png',
    mimeType: 'image/png',
  });
}
