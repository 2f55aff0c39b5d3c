import type { PartnerDocumentType } from '@holgabun/contracts/partner-rules';
import type { PartnerDocument } from '@holgabun/contracts/partners';
import { randomUUID } from 'expo-crypto';
import { uploadPartnerDocument } from '../api/partners';
import { useDeviceServices } from '../context/device-services-context';
import type { LocalFile } from '../services/device/file-part';
import type { PhotoSource } from '../services/device/photo-picker';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

/**
 * Opens a picker and uploads the identity document. The result is null when the user cancels.
 * The app's copies are deleted whether or not the upload succeeds.
 */
export function useDocumentUpload(
  type: PartnerDocumentType,
  onUploaded: (documentId: string) => void,
): ApiMutation<PartnerDocument | null, PhotoSource | 'file'> {
  const { appendFilePart, photoPicker, photoStorage, pickDocument } = useDeviceServices();

  async function uploadFile(file: LocalFile): Promise<PartnerDocument> {
    const formData = new FormData();
    await appendFilePart(formData, 'file', file);
    return uploadPartnerDocument(type, formData);
  }

  async function uploadPickedFile(): Promise<PartnerDocument | null> {
    const file = await pickDocument();
    return file && uploadFile(file).finally(() => photoStorage.deletePickedFile(file.uri));
  }

  async function uploadPickedPhoto(source: PhotoSource): Promise<PartnerDocument | null> {
    const [pickedUri] = await photoPicker.pickPhotos(source, 1);
    if (!pickedUri) {
      return null;
    }
    const photoKey = randomUUID();
    try {
      const uri = await photoStorage.savePhoto(photoKey, pickedUri);
      return await uploadFile({ uri, name: `${type}.jpg`, mimeType: 'image/jpeg' });
    } finally {
      photoStorage.deletePhoto(photoKey);
      photoStorage.deletePickedFile(pickedUri);
    }
  }

  return useApiMutation({
    mutationFn: (source: PhotoSource | 'file') =>
      source === 'file' ? uploadPickedFile() : uploadPickedPhoto(source),
    onSuccess: (document) => document && onUploaded(document.id),
    hasInlineError: true,
  });
}
