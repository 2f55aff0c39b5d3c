export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

declare global {
  interface FormData {
    /** React Native streams the file at `uri`. The DOM's types lack this overload. */
    append(fieldName: string, file: { uri: string; name: string; type: string }): void;
  }
}

export async function appendFilePart(
  formData: FormData,
  fieldName: string,
  file: LocalFile,
): Promise<void> {
  formData.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });
}
