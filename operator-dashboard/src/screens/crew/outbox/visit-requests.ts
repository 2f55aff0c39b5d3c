import type { Stop } from '@holgabun/contracts/collections/stops';
import type { LineResult, VisitResult } from '@holgabun/contracts/collections/visits';
import type { ErrorCode } from '@holgabun/contracts/common/error-codes';
import type { ErrorResponse } from '@holgabun/contracts/common/errors';
import { ApiError, hasErrorCode } from '../../../api/api-error';
import { recordVisit, undoVisit, uploadStopPhoto } from '../../../api/collections';
import type { OutboxEntry } from './outbox-storage';
import { decodePhoto } from './photo-encoding';

const RETRYABLE_CODES: ErrorCode[] = [
  'UNAUTHENTICATED',
  'RATE_LIMITED',
  'INTERNAL_ERROR',
  'SERVICE_UNAVAILABLE',
];

/** Returns the response of an error that a retry would only repeat. */
export function findPermanentError(error: unknown): ErrorResponse | undefined {
  const response = error instanceof ApiError ? error.response : undefined;
  return response && !RETRYABLE_CODES.includes(response.code) ? response : undefined;
}

/** A photo that the server refuses is left out, so that it does not block the result. */
async function attachPhoto(entry: OutboxEntry, result: LineResult): Promise<LineResult> {
  const photo = entry.photosByLineId[result.lineId];
  if (!photo || !result.failure) {
    return result;
  }
  try {
    const idempotencyKey = `${entry.visit.id}/${result.lineId}`;
    const { id } = await uploadStopPhoto(entry.stopId, decodePhoto(photo), idempotencyKey);
    return { ...result, failure: { ...result.failure, photoIds: [id] } };
  } catch (error) {
    if (findPermanentError(error)) {
      return result;
    }
    throw error;
  }
}

export async function sendVisit(entry: OutboxEntry): Promise<VisitResult> {
  const results = await Promise.all(
    entry.visit.results.map((result) => attachPhoto(entry, result)),
  );
  return recordVisit(entry.stopId, { ...entry.visit, results });
}

/** Returns null when the visit never reached the server. */
export async function sendUndo({ stopId, visit }: OutboxEntry): Promise<Stop | null> {
  try {
    return await undoVisit(stopId, visit.id);
  } catch (error) {
    if (hasErrorCode(error, 'NOT_FOUND')) {
      return null;
    }
    throw error;
  }
}
