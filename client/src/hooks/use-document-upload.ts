import type { PartnerDocumentType } from '@holgabun/contracts/partner-rules';
import type { PartnerDocument } from '@holgabun/contracts/partners';
import { uploadPartnerDocument } from '../api/partners';
import { useDeviceServices } from '../context/device-services-context';
import type { LocalFile } from '../services/device/file-part';
import type { LocalPhoto } from '../services/device/photo-picker';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

/** Uploads an identity document, and deletes the app's copies whether or not the upload succeeds. */
export function useDocumentUpload(
  type: PartnerDocumentType,
  onSuccess: (document: PartnerDocument) => void,
): ApiMutation<PartnerDocument, LocalFile | LocalPhoto> {
  const { appendFilePart, photoStorage } = useDeviceServices();

  async function uploadFile(file: LocalFile): Promise<PartnerDocument> {
    try {
      const formData = new FormData();
      await appendFilePart(formData, 'file', file);
      return await uploadPartnerDocument(type, formData);
    } finally {
      await photoStorage.deletePhoto(file.uri);
    }
  }

  async function uploadPhoto(photo: LocalPhoto): Promise<PartnerDocument> {
    try {
      const { uri } = await photoStorage.savePhoto(photo);
      return await uploadFile({ uri, name: `${type}.jpg`, mimeType: 'image/jpeg' });
    } finally {
      await photoStorage.deletePhoto(photo.uri);
    }
  }

  return useApiMutation({
    mutationFn: (source) => ('mimeType' in source ? uploadFile(source) : uploadPhoto(source)),
    onSuccess,
    hasInlineError: true,
  });
}
