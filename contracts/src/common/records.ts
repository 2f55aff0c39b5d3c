import { z } from 'zod';
import { idSchema } from './fields.ts';

/** The records that a resident follows on Home and in Activity. */
export const ACTIVITY_RECORD_TYPES = [
  'disposal_plan',
  'order',
  'share_post',
  'pickup_request',
  'carry_out',
  'sale_listing',
  'clothes_pickup',
  'donation',
  'construction_report',
] as const;
export type ActivityRecordType = (typeof ACTIVITY_RECORD_TYPES)[number];

/** Everything that a link can open. A `*_job` is the partner's view of a resident's record. */
export const RECORD_TYPES = [
  ...ACTIVITY_RECORD_TYPES,
  'chat_thread',
  'support_ticket',
  'partner',
  'carry_out_job',
  'sale_job',
  'clothes_job',
  'dictionary_entry',
  'account',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const recordReferenceSchema = z.object({
  recordType: z.enum(RECORD_TYPES),
  recordId: idSchema,
});
export type RecordReference = z.infer<typeof recordReferenceSchema>;

/** `recordId` is null when one change touched several records of the type. */
export interface RecordChange {
  recordType: RecordType;
  recordId: string | null;
}

/** socket.io events. An event names what to refetch and carries no record data. */
export interface ServerEvents {
  recordChanged: (change: RecordChange) => void;
}
