import { chardet } from 'jschardet';
import { UnreadableFileError } from './sheet.ts';

export const SAMPLE_BYTES = 64 * 1024;

const ENCODINGS = ['utf-8', 'cp949', 'utf-16', 'utf-16-le'];

/** `sample` is the first `SAMPLE_BYTES` of a file. */
export function detectEncoding(sample: Buffer): string {
  const { encoding } = chardet.detect(sample, { includeEncodings: ENCODINGS });
  if (!encoding) {
    throw new UnreadableFileError('it is not text in CP949, UTF-8 or UTF-16');
  }
  return encoding;
}
