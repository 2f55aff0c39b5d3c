import { z } from 'zod';

/** The records that the dashboard can open from a link. */
const LINKED_RECORD_TYPES = [
  'order',
  'share_post',
  'carry_out',
  'sale_listing',
  'clothes_pickup',
  'donation',
  'construction_report',
  'support_ticket',
  'content_report',
  'price_claim',
  'dispute',
  'payout',
  'user',
  'partner',
  'operator',
  'district',
  'fee_table',
  'dictionary_entry',
  'dictionary_suggestion',
  'prohibited_term',
] as const;
export type LinkedRecordType = (typeof LINKED_RECORD_TYPES)[number];

/** A record without a page of its own links to the record that shows it: a refund to its order. */
export const recordLinkSchema = z.object({
  type: z.enum(LINKED_RECORD_TYPES),
  /** A UUID, or the code of a district. */
  id: z.string(),
  /** A number, a title or a name. Empty where the record has none, or its account is deleted. */
  name: z.string(),
});
export type RecordLink = z.infer<typeof recordLinkSchema>;
