import type { LocalFile } from '../../../src/services/device/file-part';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWMQbbDFihiGlgQAefQ0gcm2vE4AAAAASUVORK5CYII=';

/** Sends an 8 by 8 pixel PNG as the content of any file. */
export async function appendFilePart(formData: FormData, fieldName: string, file: LocalFile) {
  const content = new Blob([Buffer.from(PNG_BASE64, 'base64')], { type: 'image/png' });
  formData.append(fieldName, content, file.name);
}
