import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../http/api-error.ts';

type Fields = Record<string, unknown>;

/**
 * Refuses `changes` that would replace a stored value which the caller has not seen. The repeat of
 * an applied update passes, because it replaces nothing. The caller holds the record's lock.
 */
export function assertExpectedFields(
  storedFields: Fields,
  changes: Fields,
  expectedFields: Fields = {},
): void {
  const staleNames = Object.keys(changes).filter(
    (name) =>
      name in expectedFields &&
      !isDeepStrictEqual(storedFields[name], expectedFields[name]) &&
      !isDeepStrictEqual(storedFields[name], changes[name]),
  );
  if (staleNames.length > 0) {
    throw new ApiError(
      'STALE_WRITE',
      `expectedFields differs from the stored record in ${staleNames.join(', ')}`,
    );
  }
}
