import '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { ApiError, PayloadTooLargeError } from './api-error.ts';
import { keyedRequests } from './idempotency.ts';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
// The boundaries and part headers around the file.
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createFileTooLargeError(maxBytes: number): ApiError {
  return new PayloadTooLargeError('file', `${maxBytes / BYTES_PER_MEGABYTE} MB`);
}

async function readFilePart(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  // The parser would wait forever for a connection that closed during authentication.
  if (request.raw.destroyed) {
    throw new Error('the connection is closed');
  }
  const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
  if (part?.fieldname !== 'file') {
    throw new Error('the field is missing');
  }
  const bytes = await part.toBuffer();
  // `toBuffer` misses a file that was cut off exactly at the end of a chunk.
  if (part.file.truncated) {
    throw new request.server.multipartErrors.RequestFileTooLargeError();
  }
  return bytes;
}

/** Reads the multipart field `file`. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createFileTooLargeError(maxBytes);
  }
  const bytes = await readFilePart(request, maxBytes).catch((error: unknown) => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createFileTooLargeError(maxBytes);
    }
    throw new ApiError(
      'VALIDATION_FAILED',
      `body must be multipart with the field "file": ${String(error)}`,
    );
  });
  await keyedRequests.get(request)?.onFileRead(bytes);
  return bytes;
}
