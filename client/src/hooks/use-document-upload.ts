import type { PartnerDocumentType } from '@holgabun/contracts/partners/partner-rules';
import type { PartnerDocument } from '@holgabun/contracts/partners/partners';
import { uploadPartnerDocument } from '../api/partners';
import { useDeviceServices } from '../context/device-services-context';
import type { LocalFile } from '../services/device/file-part';
import type { LocalPhoto } from '../store/draft-photos';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

/**
 * Uploads an identity document: a picked photo, or with `'file'` the file that the user then picks.
 * The result is null when the user cancels. The app's copies are deleted even if the upload fails.
 */
export function useDocumentUpload(
  type: PartnerDocumentType,
  onUploaded: (documentId: string) => void,
): ApiMutation<PartnerDocument | null, LocalPhoto | 'file'> {
  const { appendFilePart, photoStorage, pickDocument } = useDeviceServices();

  async function uploadFile(file: LocalFile): Promise<PartnerDocument> {
    const formData = new FormData();
    await appendFilePart(formData, 'file', file);
    return uploadPartnerDocument(type, formData);
  }

  async function uploadPickedFile(): Promise<PartnerDocument | null> {
    const file = await pickDocument();
    return file && uploadFile(file).finally(() => photoStorage.deletePickedFile(file.uri));
  }

  async function uploadPickedPhoto({ key, pickedUri }: LocalPhoto): Promise<PartnerDocument> {
    try {
      const uri = await photoStorage.savePhoto(key, pickedUri);
      return await uploadFile({ uri, name: `${type}.jpg`, mimeType: 'image/jpeg' });
    } finally {
      photoStorage.deletePhoto(key);
      photoStorage.deletePickedFile(pickedUri);
    }
  }

  return useApiMutation({
    mutationFn: (source: LocalPhoto | 'file') =>
      source === 'file' ? uploadPickedFile() : uploadPickedPhoto(source),
    onSuccess: (document) => document && onUploaded(document.id),
    hasInlineError: true,
  });
}
