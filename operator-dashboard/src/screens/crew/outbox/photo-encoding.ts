// A browser stores about 5 MB for a site, so the size decides how many photos the outbox can hold.
const LONG_EDGE_PX = 1024;
const JPEG_QUALITY = 0.6;

/** Returns `file` as a reduced JPEG in base64. */
export async function encodePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, LONG_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export function decodePhoto(base64Text: string): Blob {
  const bytes = Uint8Array.from(atob(base64Text), (character) => character.charCodeAt(0));
  return new Blob([bytes], { type: 'image/jpeg' });
}
