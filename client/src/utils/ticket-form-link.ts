import { idSchema, searchQuerySchema } from '@holgabun/contracts/common/fields';
import { router } from 'expo-router';
import { z } from 'zod';

export const ticketFormParamsSchema = z.object({
  recordId: idSchema.optional(),
  addressId: idSchema.optional(),
  /** Makes it a question about an item that the fee table does not list. */
  itemName: searchQuerySchema.optional(),
});
export type TicketFormParams = z.infer<typeof ticketFormParamsSchema>;

export function openTicketForm(params: TicketFormParams = {}): void {
  router.push({ pathname: '/support-tickets/new', params });
}
