import { VISIT_OUTCOMES, visitRequestSchema } from '@holgabun/contracts/collections/visits';
import { errorResponseSchema } from '@holgabun/contracts/common/errors';
import { instantSchema } from '@holgabun/contracts/common/fields';
import { z } from 'zod';

const outboxEntrySchema = z.object({
  stopId: z.string(),
  reservationNo: z.string(),
  visit: visitRequestSchema.extend({ visitedAt: instantSchema }),
  /** JPEG files in base64, until they are uploaded. */
  photosByLineId: z.record(z.string(), z.string()),
  status: z.enum(['queued', 'undo_queued', 'refused', ...VISIT_OUTCOMES]),
  /** Why the server refused the visit or its undo. */
  error: errorResponseSchema.optional(),
  /** True from an unexpected response until the crew closes its notice. */
  hasWarning: z.boolean(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function isEntryPending({ status }: OutboxEntry): boolean {
  return status === 'queued' || status === 'undo_queued';
}

// Each entry has its own key, so that two tabs do not overwrite each other's entries.
function getKeyPrefix(operatorId: string): string {
  return `visit-outbox/${operatorId}/`;
}

/** Returns the operator's entries, oldest first. */
export function readEntries(operatorId: string): OutboxEntry[] {
  return Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(getKeyPrefix(operatorId)))
    .flatMap(([, json]) => outboxEntrySchema.safeParse(JSON.parse(json)).data ?? [])
    .sort((first, second) => first.visit.visitedAt.localeCompare(second.visit.visitedAt));
}

/** Throws when the browser's storage is full. */
export function writeEntry(operatorId: string, entry: OutboxEntry): void {
  localStorage.setItem(getKeyPrefix(operatorId) + entry.visit.id, JSON.stringify(entry));
}

export function deleteEntry(operatorId: string, visitId: string): void {
  localStorage.removeItem(getKeyPrefix(operatorId) + visitId);
}
