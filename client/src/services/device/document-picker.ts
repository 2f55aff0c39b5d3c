import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './file-part';

/** Resolves to null when the user cancels. */
export async function pickDocument(): Promise<LocalFile | null> {
  const result = await getDocumentAsync({ type: ['application/pdf', 'image/jpeg', 'image/png'] });
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
  };
}
