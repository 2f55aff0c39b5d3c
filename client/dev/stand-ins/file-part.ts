import type { LocalFile } from '../../src/services/device/file-part';

export async function appendFilePart(
  formData: FormData,
  fieldName: string,
  file: LocalFile,
): Promise<void> {
  const response = await fetch(file.uri);
  formData.append(fieldName, await response.blob(), file.name);
}
