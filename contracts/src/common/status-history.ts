import { z } from 'zod';
import { instantSchema } from './fields.ts';

const ACTOR_TYPES = ['resident', 'partner', 'operator', 'system'] as const;
export type ActorType = (typeof ACTOR_TYPES)[number];

/** One timeline row. `status` is a status of the record, or an event such as `collection_failed`. */
export const statusChangeSchema = z.object({
  status: z.string(),
  actorType: z.enum(ACTOR_TYPES),
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

export type StatusTransitions<Status extends string> = Record<Status, readonly Status[]>;

export function canTransition<Status extends string>(
  transitions: StatusTransitions<Status>,
  currentStatus: Status,
  nextStatus: Status,
): boolean {
  return transitions[currentStatus].includes(nextStatus);
}
